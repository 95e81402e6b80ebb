const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// expo-sqlite's web build loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = (context, name, platform) => {
  if (name === './wa-sqlite/AccessHandlePoolVFS') {
    return { type: 'sourceFile', filePath: require.resolve('./services/device/sqliteStorage.web.js') };
  }
  // A browser draws the same icons itself, without react-native-svg's emulation.
  const wanted =
    platform === 'web' ? name.replace(/^lucide-react-native(\/icons\/.+)/, 'lucide-react/dist/esm$1.mjs') : name;
  return context.resolveRequest(context, wanted, platform);
};

// NativeWind's own rem is 14 on phones, which would make them differ from the web build.
module.exports = withNativeWind(config, {
  input: './app/global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});

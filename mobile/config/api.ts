/** The server's address, which Expo writes into the bundle when the app is built. */
export function readApiUrl(): string {
  const configured: unknown = process.env.EXPO_PUBLIC_API_URL;
  const address = typeof configured === 'string' ? configured.trim().replace(/\/+$/, '') : '';
  if (!/^https?:\/\/[^\s/?#]+[^\s?#]*$/i.test(address)) {
    throw new Error('This app was built without a server address. Set EXPO_PUBLIC_API_URL to one and build it again.');
  }
  if (!__DEV__ && !/^https:/i.test(address)) {
    throw new Error(`A release build needs an https:// server address, but EXPO_PUBLIC_API_URL is ${address}.`);
  }
  return address;
}

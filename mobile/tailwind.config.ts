import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { breakpoints, colours, fontFamilies, tones, widths } from './config/tokens';

// Browsers need the fallbacks named. Phones read only the first family, and fall back by themselves.
const fontFamily = Object.fromEntries(
  Object.entries(fontFamilies).map(([weight, family]) => [weight, [family, 'system-ui', 'sans-serif']]),
);

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [nativewind],
  // Without this, each element of a page carries fifty variables.
  experimental: { optimizeUniversalDefaults: true },
  corePlugins: {
    // Views bring their own defaults, and this has a browser style two pseudo-elements for each.
    preflight: false,
    // Each weight is a family, so `font-bold` must not also embolden it.
    fontWeight: false,
    // Each would give every coloured element an inherited variable, which makes a browser restyle all that is inside it.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  theme: {
    screens: { md: `${breakpoints.tablet}px` },
    extend: {
      colors: { ...colours, ...tones },
      fontFamily,
      maxWidth: { content: `${widths.content}px`, sheet: `${widths.sheet}px` },
      width: { rail: `${widths.rail}px` },
    },
  },
} satisfies Config;

declare module '*.css';

// NativeWind ships an empty declaration file for its preset.
declare module 'nativewind/preset' {
  const preset: Partial<import('tailwindcss').Config>;
  export default preset;
}

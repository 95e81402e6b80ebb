/** The look's values. Tailwind's theme is fed from here, so a class and a prop always give the same colour. */

/** `ink` is for text on white or on `soft`, `solid` for edges and bars, `line` for the border of a `soft` fill. */
export const tones = {
  neutral: { ink: '#334155', solid: '#64748b', line: '#e2e8f0', soft: '#f8fafc' },
  info: { ink: '#1d4ed8', solid: '#3b82f6', line: '#bfdbfe', soft: '#eff6ff' },
  success: { ink: '#047857', solid: '#059669', line: '#a7f3d0', soft: '#ecfdf5' },
  warning: { ink: '#92400e', solid: '#d97706', line: '#fde68a', soft: '#fffbeb' },
  danger: { ink: '#be123c', solid: '#e11d48', line: '#fecdd3', soft: '#fff1f2' },
} as const;

export type Tone = keyof typeof tones;

export const colours = {
  primary: '#00529b',
  accent: '#3b82f6',
  deep: '#1e3a8a',
  tint: '#eff6ff',
  page: '#f8fafc',
  surface: '#ffffff',
  pressed: '#e2e8f0',
  line: '#e2e8f0',
  control: '#cbd5e1',
  ink: '#1e293b',
  muted: '#475569',
  faint: '#5b6b82',
  inverse: '#ffffff',
  'inverse-muted': '#dbeafe',
} as const;

/** The colours that text and icons may take. */
export const inks = {
  default: colours.ink,
  muted: colours.muted,
  faint: colours.faint,
  primary: colours.primary,
  inverse: colours.inverse,
  inverseMuted: colours['inverse-muted'],
  neutral: tones.neutral.ink,
  info: tones.info.ink,
  success: tones.success.ink,
  warning: tones.warning.ink,
  danger: tones.danger.ink,
} as const;

export type Ink = keyof typeof inks;

/** Phones can't pick a weight within a loaded family, so each weight is a family of its own. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(15, 23, 42, 0.06)' },
  floating: { boxShadow: '0 6px 20px rgba(15, 23, 42, 0.22)' },
} as const;

export const breakpoints = { tablet: 768 } as const;

export const widths = { content: 900, sheet: 640, rail: 256 } as const;

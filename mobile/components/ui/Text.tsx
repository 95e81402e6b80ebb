import type { Ink } from '@/config/tokens';

import { directionStyle } from './direction';
import { Words, type WordsProps } from './elements';

const WEIGHTS = { regular: 'font-regular', medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };

const VARIANTS = {
  display: { size: 'text-2xl', weight: 'bold' },
  title: { size: 'text-xl', weight: 'bold' },
  subtitle: { size: 'text-base', weight: 'semibold' },
  body: { size: 'text-base', weight: 'regular' },
  label: { size: 'text-sm', weight: 'medium' },
  small: { size: 'text-sm', weight: 'regular' },
  caption: { size: 'text-xs', weight: 'regular' },
} as const;

const INKS: Record<Ink, string> = {
  default: 'text-ink',
  muted: 'text-muted',
  faint: 'text-faint',
  primary: 'text-primary',
  inverse: 'text-inverse',
  inverseMuted: 'text-inverse-muted',
  neutral: 'text-neutral-ink',
  info: 'text-info-ink',
  success: 'text-success-ink',
  warning: 'text-warning-ink',
  danger: 'text-danger-ink',
};

export interface TextProps extends WordsProps {
  variant?: keyof typeof VARIANTS;
  tone?: Ink;
  weight?: keyof typeof WEIGHTS;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  centred?: boolean;
}

/** Set size, weight and colour through the props: of two classes for one property, the later doesn't always win. */
export function Text({
  variant = 'body',
  tone = 'default',
  weight,
  heading,
  centred,
  className = '',
  style,
  children,
  ...rest
}: TextProps) {
  const look = VARIANTS[variant];
  const direction = centred ? undefined : directionStyle(Array.isArray(children) ? children[0] : children);
  return (
    <Words
      role={heading && 'heading'}
      aria-level={heading}
      className={`${look.size} ${WEIGHTS[weight ?? look.weight]} ${INKS[tone]} ${centred ? 'text-center' : ''} ${className}`}
      style={direction ? { ...direction, ...style } : style}
      {...rest}
    >
      {children}
    </Words>
  );
}

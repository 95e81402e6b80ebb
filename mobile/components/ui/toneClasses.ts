import type { Tone } from '@/config/tokens';

// Written out in full, because Tailwind finds classes by reading the source.
export const TONE_CLASSES: Record<Tone, { soft: string; chosen: string; solid: string; edge: string }> = {
  neutral: {
    soft: 'border-neutral-line bg-neutral-soft',
    chosen: 'border-neutral-solid bg-neutral-soft',
    solid: 'bg-neutral-solid',
    edge: 'border-l-control',
  },
  info: {
    soft: 'border-info-line bg-info-soft',
    chosen: 'border-info-solid bg-info-soft',
    solid: 'bg-info-solid',
    edge: 'border-l-info-solid',
  },
  success: {
    soft: 'border-success-line bg-success-soft',
    chosen: 'border-success-solid bg-success-soft',
    solid: 'bg-success-solid',
    edge: 'border-l-success-solid',
  },
  warning: {
    soft: 'border-warning-line bg-warning-soft',
    chosen: 'border-warning-solid bg-warning-soft',
    solid: 'bg-warning-solid',
    edge: 'border-l-warning-solid',
  },
  danger: {
    soft: 'border-danger-line bg-danger-soft',
    chosen: 'border-danger-solid bg-danger-soft',
    solid: 'bg-danger-solid',
    edge: 'border-l-danger-solid',
  },
};

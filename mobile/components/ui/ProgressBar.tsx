import type { Tone } from '@/config/tokens';

import { Box } from './elements';
import { TONE_CLASSES } from './toneClasses';

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
  tone?: Tone;
  className?: string;
}

export function ProgressBar({ value, max, label, tone, className = '' }: ProgressBarProps) {
  const percent = max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0;
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={`h-1.5 overflow-hidden rounded-full bg-line ${className}`}
    >
      <Box
        className={`h-full rounded-full ${tone ? TONE_CLASSES[tone].solid : 'bg-primary'}`}
        style={{ width: `${percent}%` }}
      />
    </Box>
  );
}

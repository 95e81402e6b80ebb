import type { Tone } from '@/config/tokens';

import { Box } from './elements';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { TONE_CLASSES } from './toneClasses';

interface BadgeProps {
  label: string;
  /** `inverse` is for the top bar. */
  tone?: Tone | 'inverse';
  icon?: Glyph;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className = '' }: BadgeProps) {
  const frame =
    tone === 'inverse' ? 'rounded-full border-transparent bg-white/20' : `rounded-lg ${TONE_CLASSES[tone].soft}`;
  return (
    <Box className={`max-w-full flex-row items-center gap-1.5 border px-2 py-1 ${frame} ${className}`}>
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <Text variant="caption" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </Box>
  );
}

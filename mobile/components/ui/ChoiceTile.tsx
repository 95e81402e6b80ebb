import Check from 'lucide-react-native/icons/check';

import type { Tone } from '@/config/tokens';

import { Box, Touchable } from './elements';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_CLASSES } from './toneClasses';

interface ChoiceTileProps {
  label: string;
  checked: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** The colour it takes when checked. */
  tone?: Tone;
  /** A full-width row that starts with a ring or a box, in place of a centred label. */
  stacked?: boolean;
  disabled?: boolean;
  className?: string;
}

export function ChoiceTile({
  label,
  checked,
  onPress,
  role = 'radio',
  tone = 'info',
  stacked,
  disabled,
  className = '',
}: ChoiceTileProps) {
  const colour = checked ? TONE_CLASSES[tone].chosen : 'border-control bg-surface';
  const shape = stacked ? 'min-h-12 gap-3 px-3' : 'min-h-14 flex-wrap content-center justify-center gap-x-1 px-1';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      className={`flex-row items-center rounded-xl border-2 py-2 active:bg-pressed ${shape} ${colour} ${disabled && !checked ? 'opacity-60' : ''} ${className}`}
    >
      {stacked ? (
        <Box
          className={`h-[22px] w-[22px] items-center justify-center ${role === 'radio' ? 'rounded-full' : 'rounded-[6px]'} ${checked ? TONE_CLASSES[tone].solid : 'border-2 border-neutral-solid'}`}
        >
          {checked && <Icon icon={Check} tone="inverse" size={16} />}
        </Box>
      ) : (
        checked && <Icon icon={Check} tone={tone} size={16} />
      )}
      <Text
        variant="label"
        weight="semibold"
        tone={checked ? tone : 'neutral'}
        centred={!stacked}
        className={stacked ? 'flex-1' : 'shrink'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

import type { Ink } from '@/config/tokens';

import { Touchable } from './elements';
import { Icon, type Glyph } from './Icon';
import { useSinglePress, type PressHandler } from './useSinglePress';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: PressHandler;
  tone?: Ink;
  size?: number;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'muted',
  size = 22,
  disabled,
  className = '',
  testID,
}: IconButtonProps) {
  const { press, running } = useSinglePress(onPress);
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={running}
      disabled={disabled}
      onPress={press}
      testID={testID}
      className={`h-[44px] w-[44px] items-center justify-center rounded-full ${tone === 'inverse' ? 'active:bg-white/25' : 'active:bg-pressed'} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon icon={icon} tone={tone} size={size} />
    </Touchable>
  );
}

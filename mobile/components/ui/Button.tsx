import type { Ref } from 'react';
import { type View } from 'react-native';

import { Touchable } from './elements';
import { Icon, type Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useSinglePress, type PressHandler } from './useSinglePress';

const VARIANTS = {
  primary: { frame: 'border-transparent bg-primary active:bg-deep', ink: 'inverse' },
  secondary: { frame: 'border-control bg-surface active:bg-pressed', ink: 'primary' },
  danger: { frame: 'border-transparent bg-danger-ink active:opacity-80', ink: 'inverse' },
  dangerSoft: { frame: 'border-danger-line bg-danger-soft active:bg-danger-line', ink: 'danger' },
  ghost: { frame: 'border-transparent active:bg-pressed', ink: 'primary' },
  onPrimary: { frame: 'border-transparent bg-surface active:bg-pressed', ink: 'primary' },
} as const;

export interface ButtonProps {
  label: string;
  /** If it returns a promise, the button is busy until that settles. */
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
  testID?: string;
  ref?: Ref<View>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  className = '',
  ...rest
}: ButtonProps) {
  const { press, running } = useSinglePress(onPress);
  const { frame, ink } = VARIANTS[variant];
  const waiting = busy || running;
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={waiting}
      disabled={disabled || busy}
      onPress={press}
      className={`max-w-full flex-row items-center justify-center gap-[8px] rounded-xl border py-[8px] ${compact ? 'min-h-[44px] px-[12px]' : 'min-h-[48px] px-[16px]'} ${frame} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...rest}
    >
      {waiting ? <Spinner tone={ink} /> : icon && <Icon icon={icon} tone={ink} size={compact ? 16 : 18} />}
      <Text variant={compact ? 'label' : 'subtitle'} weight="semibold" tone={ink} centred className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

import { Pressable, View, type PressableProps } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { pressOnSpace } from './pressOnSpace';
import { Text } from './Text';

interface ChipProps extends Pick<PressableProps, 'aria-label' | 'className' | 'disabled' | 'onLayout' | 'testID'> {
  label: string;
  onPress: () => void;
  /** A small pill after the label, such as a section's score. */
  detail?: string;
  icon?: Glyph;
  selected?: boolean;
  role?: 'button' | 'tab' | 'radio';
}

const STATE_ATTRIBUTE = { button: 'aria-pressed', tab: 'aria-selected', radio: 'aria-checked' };

export function Chip({ label, detail, icon, selected, role = 'button', className = '', ...rest }: ChipProps) {
  const ink = selected ? 'inverse' : 'neutral';
  const state = { [STATE_ATTRIBUTE[role]]: selected };
  return (
    <Pressable
      role={role}
      accessibilityState={{ selected }}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-xl border px-3 py-1.5 ${selected ? 'border-primary bg-primary active:bg-deep' : 'border-control bg-surface active:bg-pressed'} ${rest.disabled ? 'opacity-50' : ''} ${className}`}
      {...state}
      {...(role !== 'button' && pressOnSpace)}
      {...rest}
    >
      {icon && <Icon icon={icon} tone={ink} size={16} />}
      <Text variant="label" weight="semibold" tone={ink} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {detail !== undefined && (
        <View className={`rounded-full px-2 py-0.5 ${selected ? 'bg-white/20' : 'bg-tint'}`}>
          <Text variant="caption" weight="semibold" tone={ink}>
            {detail}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

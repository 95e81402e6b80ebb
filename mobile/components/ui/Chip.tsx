import { Touchable, type TouchableProps } from './elements';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface ChipProps extends Pick<TouchableProps, 'aria-label' | 'className' | 'disabled' | 'style' | 'testID'> {
  label: string;
  onPress: () => void;
  icon?: Glyph;
  selected?: boolean;
  role?: 'button' | 'tab' | 'radio';
}

const STATE_ATTRIBUTE = { button: 'aria-pressed', tab: 'aria-selected', radio: 'aria-checked' };

export function Chip({ label, icon, selected, role = 'button', className = '', ...rest }: ChipProps) {
  const ink = selected ? 'inverse' : 'neutral';
  const state = { [STATE_ATTRIBUTE[role]]: selected };
  return (
    <Touchable
      role={role}
      accessibilityState={{ selected }}
      className={`min-h-[44px] min-w-[44px] max-w-full flex-row items-center justify-center gap-2 rounded-xl border px-3 py-[6px] ${selected ? 'border-primary bg-primary active:bg-deep' : 'border-control bg-surface active:bg-pressed'} ${rest.disabled ? 'opacity-50' : ''} ${className}`}
      {...state}
      {...rest}
    >
      {icon && <Icon icon={icon} tone={ink} size={16} />}
      <Text variant="label" weight="semibold" tone={ink} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

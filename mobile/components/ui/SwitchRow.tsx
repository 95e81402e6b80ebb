import Check from 'lucide-react-native/icons/check';

import { Box, Touchable } from './elements';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: Glyph;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so a gloved thumb can't miss it. */
export function SwitchRow({ label, hint, icon, value, onChange, disabled }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-tint ${disabled ? 'opacity-50' : ''}`}
    >
      {icon && <Icon icon={icon} tone="primary" size={20} />}
      <Box className="flex-1">
        <Text weight="medium">{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Box>
      <Box
        className={`h-[32px] w-[52px] justify-center rounded-full border-2 ${value ? 'items-end border-primary bg-primary' : 'items-start border-neutral-solid bg-page'}`}
      >
        <Box
          className={`items-center justify-center rounded-full ${value ? 'mr-[2px] h-[24px] w-[24px] bg-surface' : 'ml-[6px] h-[16px] w-[16px] bg-neutral-solid'}`}
        >
          {value && <Icon icon={Check} tone="primary" size={16} />}
        </Box>
      </Box>
    </Touchable>
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';

import { Box, Touchable } from './elements';
import { Field, fieldFrame, type FieldProps } from './Field';
import { Icon, type Glyph } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SelectFieldProps extends FieldProps {
  /** The chosen thing, in words. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: Glyph;
  onPress: () => void;
  /** Adds a button that clears the value. */
  onClear?: () => void;
  disabled?: boolean;
}

export function SelectField({
  value,
  placeholder = 'Choose…',
  icon,
  onPress,
  onClear,
  disabled,
  ...field
}: SelectFieldProps) {
  const shown = value || placeholder;
  return (
    <Field {...field}>
      <Box className={`overflow-hidden ${fieldFrame({ error: field.error, disabled })}`}>
        <Touchable
          role="button"
          aria-label={`${field.label}: ${shown}`}
          aria-haspopup="dialog"
          accessibilityHint={field.error ?? field.hint}
          disabled={disabled}
          onPress={onPress}
          className="flex-1 flex-row items-center gap-2 self-stretch rounded-[10px] px-3 py-2.5 active:bg-pressed"
        >
          {icon && <Icon icon={icon} />}
          <Text tone={value ? 'default' : 'faint'} className="flex-1">
            {shown}
          </Text>
          {!disabled && <Icon icon={ChevronDown} />}
        </Touchable>
        {onClear && value && !disabled ? <ClearButton label={field.label} onPress={onClear} /> : null}
      </Box>
    </Field>
  );
}

export function ClearButton({ label, onPress }: { label: string; onPress: () => void }) {
  return <IconButton icon={X} label={`Clear ${label}`} size={18} onPress={onPress} />;
}

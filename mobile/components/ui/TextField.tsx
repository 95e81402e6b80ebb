import { codePointLength, formatCount } from '@site-audit/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { startTransition, useOptimistic, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { colours } from '@/config/tokens';

import { directionStyle } from './direction';
import { Field, fieldFrame, type FieldProps } from './Field';
import { fitEdit } from './fitEdit';
import { Icon, type Glyph } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const NEAR_LIMIT = 0.9;

/** Return ends the typing. A browser knows only the older `blurOnSubmit`, and keeps the line break without a handler. */
const WRAPPING = { multiline: true, blurOnSubmit: true, onSubmitEditing: () => {} };

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'maxLength' | 'style' | 'editable'> {
  value: string;
  onChangeText: (text: string) => void;
  icon?: Glyph;
  trailing?: ReactNode;
  /** Hides the text, with a button to show it. */
  password?: boolean;
  /** One line of text, which grows downwards rather than run out of sight. */
  wraps?: boolean;
  /** In code points. */
  limit?: number;
  counter?: 'always' | 'nearLimit';
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  required,
  hint,
  error,
  className,
  value,
  onChangeText,
  icon,
  trailing,
  password,
  wraps,
  limit,
  counter = 'nearLimit',
  disabled,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  // The cut text rather than a flag, so that the note can't follow a recycled row to another answer.
  const [cutText, setCutText] = useState<string>();
  // In a sheet `value` arrives one commit late, and a phone would meanwhile put the old text back and move the caret.
  const [text, showTyped] = useOptimistic(value);

  const change = (raw: string) => {
    const typed = wraps ? raw.replace(/[\r\n]+/g, ' ') : raw;
    const kept = limit === undefined ? typed : fitEdit(text, typed, limit);
    setCutText(kept === typed ? undefined : kept);
    startTransition(() => showTyped(kept));
    onChangeText(kept);
  };

  const cutNote =
    limit !== undefined && cutText === text ? `The text was cut to fit ${formatCount(limit)} characters.` : undefined;
  useAnnouncement(cutNote);

  const count = limit !== undefined && (counter === 'always' || text.length >= limit * NEAR_LIMIT) && (
    <Text variant="caption" tone="muted" className={input.multiline ? 'self-end' : 'pr-3'}>
      {`${formatCount(codePointLength(text))}/${formatCount(limit)}`}
    </Text>
  );

  return (
    <Field label={label} hideLabel={hideLabel} required={required} hint={hint} error={error} className={className}>
      <View className={fieldFrame({ error, focused, disabled })}>
        {icon && (
          <View className="pl-3">
            <Icon icon={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-required={required}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          value={text}
          onChangeText={change}
          editable={!disabled}
          placeholderTextColor={colours.faint}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...(password && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
          {...(wraps && WRAPPING)}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          // A line height would push a single line off centre on iOS.
          className={`min-w-0 flex-1 self-stretch py-2.5 pr-3 font-regular text-[1rem] text-ink ${icon ? 'pl-2' : 'pl-3'} ${input.multiline ? 'max-h-64 min-h-20 leading-6' : ''} ${wraps ? 'max-h-64 leading-6' : ''}`}
          style={directionStyle(text)}
          {...input}
        />
        {!input.multiline && count}
        {trailing}
        {password && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={revealed ? 'Hide password' : 'Show password'}
            size={20}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {input.multiline && count}
      {cutNote && (
        <Text role="alert" variant="small" tone="warning">
          {cutNote}
        </Text>
      )}
    </Field>
  );
}

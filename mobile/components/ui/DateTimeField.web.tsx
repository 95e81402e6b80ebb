import { formatDay, isDay } from '@site-audit/core';
import { useState } from 'react';
import { View } from 'react-native';

import type { DateTimeFieldProps } from './DateTimeField';
import { Field, fieldFrame } from './Field';
import { ClearButton } from './SelectField';

// Without a maximum, browsers accept six digits for the year.
const LAST_DAY = '9999-12-31';

export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDay,
  clearable,
  disabled,
  ...field
}: DateTimeFieldProps) {
  const [focused, setFocused] = useState(false);
  // The browser chooses the order of day and month, and 02/03 can be either.
  const inWords = value && isDay(value) ? formatDay(value, 'weekday') : undefined;
  return (
    <Field hint={inWords} {...field}>
      <View className={fieldFrame({ error: field.error, focused, disabled })}>
        <input
          type={mode}
          aria-label={field.label}
          aria-required={field.required}
          aria-invalid={Boolean(field.error)}
          value={value ?? ''}
          {...(mode === 'date' && { min: minimumDay, max: LAST_DAY })}
          disabled={disabled}
          onChange={(event) => onChange(event.target.value || null)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className={`min-h-11 min-w-0 flex-1 bg-transparent px-3 font-regular text-base ${value ? 'text-ink' : 'text-faint'}`}
        />
        {clearable && value && !disabled ? <ClearButton label={field.label} onPress={() => onChange(null)} /> : null}
      </View>
    </Field>
  );
}

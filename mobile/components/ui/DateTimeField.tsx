import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDay, isDay, isTime, localDay, localTime, startOfLocalDay } from '@site-audit/core';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { colours } from '@/config/tokens';

import { Button } from './Button';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null | undefined;
  /** Null when the field is emptied. */
  onChange: (value: string | null) => void;
  minimumDay?: string;
  clearable?: boolean;
  disabled?: boolean;
}

const MODES = {
  date: {
    icon: Calendar,
    placeholder: 'Choose a date',
    isValid: isDay,
    toInstant: startOfLocalDay,
    toValue: localDay,
    toWords: (day: string) => formatDay(day, 'weekday'),
  },
  time: {
    icon: Clock,
    placeholder: 'Choose a time',
    isValid: isTime,
    // A day on which no clock changes, so that every time exists.
    toInstant: (time: string) => parseISO(`2001-01-10T${time}`),
    toValue: localTime,
    toWords: (time: string) => time,
  },
};

export function DateTimeField({ mode, value, onChange, minimumDay, clearable, ...field }: DateTimeFieldProps) {
  // iOS reports only changes, so accepting the preselected value needs a draft and Done. The draft keeps the handler
  // it was opened with, in case a list recycles this row meanwhile.
  const [draft, setDraft] = useState<{ instant: Date; commit: (instant: Date) => void }>();
  const { icon, placeholder, isValid, toInstant, toValue, toWords } = MODES[mode];
  const current = value && isValid(value) ? value : undefined;
  const minimumDate = mode === 'date' && minimumDay ? startOfLocalDay(minimumDay) : undefined;

  const open = () => {
    const wanted = current ? toInstant(current) : new Date();
    const instant = minimumDate && wanted < minimumDate ? minimumDate : wanted;
    const commit = (picked: Date) => onChange(toValue(picked));
    if (Platform.OS !== 'android') return setDraft({ instant, commit });
    DateTimePickerAndroid.open({
      mode,
      value: instant,
      minimumDate,
      is24Hour: true,
      onValueChange: (_event, picked) => commit(picked),
    });
  };

  return (
    <>
      <SelectField
        {...field}
        icon={icon}
        placeholder={placeholder}
        value={current ? toWords(current) : value}
        onPress={open}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      {draft && (
        <Sheet
          visible
          title={placeholder}
          subtitle={field.label}
          onClose={() => setDraft(undefined)}
          footer={
            <Button
              label="Done"
              className="grow"
              onPress={() => {
                draft.commit(draft.instant);
                setDraft(undefined);
              }}
            />
          }
        >
          <View className="items-center">
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={draft.instant}
              minimumDate={minimumDate}
              locale="en-GB"
              themeVariant="light"
              accentColor={colours.primary}
              onValueChange={(_event, instant) => setDraft({ ...draft, instant })}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

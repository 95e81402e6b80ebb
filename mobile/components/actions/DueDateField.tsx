import { localDay } from '@site-audit/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DateTimeField } from '@/components/ui/DateTimeField';
import type { ActionFormControl } from '@/hooks/useActionForm';
import { useWorkspace } from '@/hooks/useSession';
import { signalError } from '@/services/device/haptics';
import { DUE_SHORTCUTS, shortcutDay, type DueShortcut } from '@/services/editing/actionDefaults';

const SHORTCUTS = Object.keys(DUE_SHORTCUTS) as DueShortcut[];

export function DueDateField({ form }: { form: ActionFormControl }) {
  const { clock } = useWorkspace().device;
  const [now, setNow] = useState(() => clock.now());
  const { field, fieldState } = useController({ control: form.control, name: 'dueDate' });

  const choose = async (day: string | null) => {
    // The form may have been open since yesterday.
    setNow(clock.now());
    field.onChange(day ?? '');
    if (!(await form.trigger('dueDate')) && !fieldState.error) signalError();
  };

  return (
    <View className="gap-2">
      <DateTimeField
        required
        mode="date"
        label="Due date"
        minimumDay={localDay(now)}
        value={field.value}
        error={fieldState.error?.message}
        onChange={(day) => void choose(day)}
      />
      <View role="group" aria-label="Shortcuts" className="flex-row flex-wrap gap-2">
        {SHORTCUTS.map((shortcut) => (
          <Chip
            key={shortcut}
            label={shortcut}
            selected={field.value === shortcutDay(shortcut, now)}
            onPress={() => void choose(shortcutDay(shortcut, clock.now()))}
          />
        ))}
      </View>
    </View>
  );
}

import { LIMITS } from '@site-audit/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import type { ActionFormControl } from '@/hooks/useActionForm';

/** Any narrower, and the counter would crowd out the title. */
const COUNTER_MIN_WIDTH = 360;

/** A `suggested` title is selected on the first focus, so that typing replaces it. */
export function TitleField({ form, suggested }: { form: ActionFormControl; suggested: boolean }) {
  const { field, fieldState } = useController({ control: form.control, name: 'title' });
  const [visited, setVisited] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  return (
    <TextField
      required
      wraps
      label="Title"
      placeholder="What needs doing?"
      limit={LIMITS.actionTitleLength}
      counter={width / fontScale < COUNTER_MIN_WIDTH ? 'nearLimit' : 'always'}
      returnKeyType="done"
      selectTextOnFocus={suggested && !visited}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={() => setVisited(true)}
    />
  );
}

export function DescriptionField({ form }: { form: ActionFormControl }) {
  const { field, fieldState } = useController({ control: form.control, name: 'description' });
  return (
    <TextField
      multiline
      label="Description"
      placeholder="What you found, and where"
      limit={LIMITS.actionDescriptionLength}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}

import { PRIORITIES, PRIORITY_LABELS } from '@site-audit/core';
import { useController } from 'react-hook-form';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Field } from '@/components/ui/Field';
import type { ActionFormControl } from '@/hooks/useActionForm';

import { PRIORITY_TONES } from './priority';

const CHOICES = PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value], tone: PRIORITY_TONES[value] }));

export function PriorityField({ form }: { form: ActionFormControl }) {
  const { field } = useController({ control: form.control, name: 'priority' });
  return (
    <Field label="Priority">
      <ChoiceGroup label="Priority" choices={CHOICES} selected={field.value} onPress={field.onChange} />
    </Field>
  );
}

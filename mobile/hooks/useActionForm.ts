import { yupResolver } from '@hookform/resolvers/yup';
import type { ActionFields, User } from '@site-audit/core';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { OpenAction } from '@/services/editing/openAction';

export type ActionFormControl = UseFormReturn<ActionFields>;

/** Hands each change to the editor, which keeps the draft and says what is valid. */
export function useActionForm({ editor, draft }: OpenAction, users: readonly User[]) {
  const [changed, setChanged] = useState(draft !== null);
  const [defaultValues] = useState(() => editor.current());
  const form = useForm<ActionFields>({
    defaultValues,
    resolver: (...request) => yupResolver(editor.schema(users))(...request),
    shouldFocusError: false,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          editor.change(values);
          setChanged(editor.isChanged());
        },
      }),
    [form, editor],
  );

  // What was chosen earlier and no longer holds is said at once, rather than on Save.
  useEffect(() => {
    void form.trigger((['dueDate', 'assigneeId'] as const).filter((name) => form.getValues(name)));
  }, [form, users]);

  return { form, changed };
}

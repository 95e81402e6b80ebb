import Mail from 'lucide-react-native/icons/mail';
import UserIcon from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { SelectField } from '@/components/ui/SelectField';
import type { ActionFormControl } from '@/hooks/useActionForm';
import type { Assignees } from '@/services/editing/assignees';

import { IconLine } from './IconLine';

interface AssigneeFieldProps {
  form: ActionFormControl;
  assignees: Assignees;
  /** When the e-mail goes, to end a sentence. */
  mailedWhen: string;
}

export function AssigneeField({ form, assignees: { users, recentIds, suggested }, mailedWhen }: AssigneeFieldProps) {
  const [picking, setPicking] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'assigneeId' });
  const chosen = users.find((user) => user.id === field.value);
  const items = users.map(({ id, displayName, email }) => ({ key: id, label: displayName, detail: email }));

  const choose = (id: string) => {
    form.setValue('assigneeId', id, { shouldValidate: true });
    setPicking(false);
  };

  return (
    <View className="gap-2">
      <SelectField
        required
        label="Assignee"
        icon={UserIcon}
        placeholder="Search everyone"
        value={chosen?.displayName}
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
      />
      <View role="group" aria-label="Suggested people" className="flex-row flex-wrap gap-2">
        {suggested.map(({ id, displayName }) => (
          <Chip key={id} label={displayName} selected={id === field.value} onPress={() => choose(id)} />
        ))}
      </View>
      {!fieldState.error && (
        <IconLine icon={Mail} text={`${chosen ? `${chosen.email} is` : 'They are'} e-mailed ${mailedWhen}.`} />
      )}
      <PickerSheet
        visible={picking}
        title="Assignee"
        searchLabel="Search by name or e-mail"
        emptyMessage="No users have been downloaded yet. Pull to refresh on the Audits tab when you have a connection."
        items={items}
        pinnedKeys={recentIds}
        selectedKey={field.value}
        onSelect={choose}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}

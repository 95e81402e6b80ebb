import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Text } from '@/components/ui/Text';
import type { ActionFormControl } from '@/hooks/useActionForm';
import { suggestTitle } from '@/services/editing/actionDefaults';
import type { LinkableQuestion } from '@/services/editing/openAction';

const LABEL = 'Linked question';

function answerOf({ answer, visible }: LinkableQuestion): string {
  return visible ? answer || 'Not answered' : 'Hidden by another answer';
}

export function LinkedQuestion({ form, questions }: { form: ActionFormControl; questions: LinkableQuestion[] }) {
  const [picking, setPicking] = useState(false);
  const questionId = useWatch({ control: form.control, name: 'questionId' });
  const linked = questions.find((question) => question.id === questionId);
  const items = questions
    .filter((question) => question.visible)
    .map((question) => ({ key: question.id, label: `${question.number}. ${question.label}`, detail: question.answer }));

  const link = (id: string | null) => {
    const next = questions.find((question) => question.id === id);
    // A title that the auditor wrote stays. One that was only suggested follows the question.
    if (next && ['', suggestTitle(linked)].includes(form.getValues('title'))) {
      form.setValue('title', suggestTitle(next), { shouldValidate: true });
    }
    form.setValue('questionId', id);
    setPicking(false);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${LABEL}: ${linked ? `${linked.label} ${answerOf(linked)}` : 'None'}`}
        aria-haspopup="dialog"
        onPress={() => setPicking(true)}
        className="flex-row items-center gap-2 rounded-xl border border-info-line bg-tint px-3 py-2.5 active:bg-pressed"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="label" weight="semibold" tone="primary">
            {LABEL}
          </Text>
          {linked ? (
            <Text variant="small" numberOfLines={6}>
              {`${linked.label} `}
              <Text
                variant="small"
                weight={linked.answer ? 'bold' : 'regular'}
                tone={linked.answer ? 'default' : 'muted'}
              >
                {linked.answer || `(${answerOf(linked).toLowerCase()})`}
              </Text>
            </Text>
          ) : (
            <Text variant="small" tone="muted">
              None. It applies to the whole report.
            </Text>
          )}
        </View>
        <Icon icon={ChevronDown} tone="primary" />
      </Pressable>
      <PickerSheet
        visible={picking}
        title={LABEL}
        searchLabel="Search questions"
        items={items}
        selectedKey={questionId}
        onSelect={link}
        onClose={() => setPicking(false)}
        footer={
          linked && <Button variant="secondary" label="Remove link" className="grow" onPress={() => link(null)} />
        }
      />
    </>
  );
}

import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useCommand } from '@/components/context/useCommand';
import { SaveFailure, SaveIndicator } from '@/components/questionnaire/SaveIndicator';
import { Banner } from '@/components/ui/Banner';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/keyboard';
import { Content, Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useActionForm } from '@/hooks/useActionForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { signalError } from '@/services/device/haptics';
import type { Assignees } from '@/services/editing/assignees';
import type { OpenAction } from '@/services/editing/openAction';

import { AssigneeField } from './AssigneeField';
import { DueDateField } from './DueDateField';
import { LinkedQuestion } from './LinkedQuestion';
import { PriorityField } from './PriorityField';
import { useDeleteAction, useDiscardDraft } from './useActionCommands';
import { useErrorScroll } from './useErrorScroll';
import { DescriptionField, TitleField } from './WordingFields';

/** Complete or Mark ready lies under Save, so the form stays for long enough to catch a second tap. */
const DOUBLE_TAP_MILLISECONDS = 300;

export function ActionForm({ opened, assignees }: { opened: OpenAction; assignees: Assignees }) {
  const { key, saved, draft, editor, questions, subjectName } = opened;
  const navigation = useAppNavigation();
  const run = useCommand();
  const deleteAction = useDeleteAction();
  const discardDraft = useDiscardDraft();
  const { form, changed } = useActionForm(opened, assignees.users);
  const { scroller, content, anchorOf, revealFirst } = useErrorScroll();
  const [finished, setFinished] = useState(false);
  const refused = Boolean(saved?.refused);

  useEffect(() => {
    if (finished && navigation.isFocused()) navigation.goBack();
  }, [finished, navigation]);

  const finishIf = async (succeeded: Promise<boolean>) => {
    if (await succeeded) setFinished(true);
  };

  const save = form.handleSubmit(
    async () => {
      const secondTapPassed = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MILLISECONDS));
      await finishIf(run(() => Promise.all([editor.save(assignees.users), secondTapPassed])));
    },
    (errors) => {
      signalError();
      Keyboard.dismiss();
      revealFirst(errors);
    },
  );

  return (
    <Screen
      ground="surface"
      testID="action-form"
      top={
        <>
          <TopBar
            title={refused ? 'Correct action' : saved ? 'Edit action' : 'New action'}
            subtitle={subjectName}
            onBack={navigation.goBack}
            right={changed && <SaveIndicator auditId={key.auditId} />}
          />
          <SaveFailure auditId={key.auditId} />
        </>
      }
      bottom={
        <BottomBar>
          <Button label="Save" icon={Check} className="grow md:min-w-64 md:grow-0" onPress={() => save()} />
        </BottomBar>
      }
    >
      <FormScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View ref={content} collapsable={false}>
          <Content className="gap-3 py-4">
            {refused && (
              <Banner tone="danger" title="The server refused this action" message={saved?.syncError ?? ''} />
            )}
            {draft && changed && (
              <Banner
                icon={Pencil}
                message={saved ? 'These changes are not in the report until you save.' : 'Going on with your draft.'}
              />
            )}
            <LinkedQuestion form={form} questions={questions} />
            <View {...anchorOf('title')}>
              <TitleField form={form} suggested={!saved && !draft} />
            </View>
            <View {...anchorOf('description')}>
              <DescriptionField form={form} />
            </View>
            <PriorityField form={form} />
            <View {...anchorOf('dueDate')}>
              <DueDateField form={form} />
            </View>
            <View {...anchorOf('assigneeId')}>
              <AssigneeField
                form={form}
                assignees={assignees}
                mailedWhen={refused ? 'at the next sync' : 'when this report syncs'}
              />
            </View>
            <View className="flex-row flex-wrap gap-2">
              {changed && (
                <Button
                  compact
                  variant="secondary"
                  label={saved ? 'Discard changes' : 'Discard draft'}
                  onPress={() => finishIf(discardDraft({ ...key, isEdit: saved !== null }))}
                />
              )}
              {saved && (
                <Button
                  compact
                  variant="dangerSoft"
                  icon={Trash}
                  label={refused ? 'Discard action' : 'Delete action'}
                  onPress={() => finishIf(deleteAction(saved))}
                />
              )}
            </View>
          </Content>
        </View>
      </FormScrollView>
    </Screen>
  );
}

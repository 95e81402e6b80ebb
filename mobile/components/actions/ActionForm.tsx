import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { Keyboard, View } from 'react-native';

import { useCommand } from '@/components/context/useCommand';
import { SaveFailure, SaveIndicator } from '@/components/questionnaire/SaveIndicator';
import { Banner } from '@/components/ui/Banner';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/keyboard';
import { Content, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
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
import { Refusal } from './Refusal';
import { useDeleteAction, useDiscardDraft } from './useActionCommands';
import { useErrorScroll } from './useErrorScroll';
import { DescriptionField, TitleField } from './WordingFields';

/** A bare "Saved" would suggest that the action is raised, and that Save can be skipped. */
function DraftIndicator({ auditId }: { auditId: string }) {
  return (
    <>
      <Text variant="caption" tone="inverse">
        Draft
      </Text>
      <SaveIndicator auditId={auditId} />
    </>
  );
}

export function ActionForm({ opened, assignees }: { opened: OpenAction; assignees: Assignees }) {
  const { key, saved, draft, editor, questions, subjectName } = opened;
  const navigation = useAppNavigation();
  const run = useCommand();
  const deleteAction = useDeleteAction();
  const discardDraft = useDiscardDraft();
  const { form, changed } = useActionForm(opened, assignees.users);
  const { scroller, content, anchorOf, revealFirst } = useErrorScroll();
  const refused = Boolean(saved?.refused);

  const finishIf = async (succeeded: Promise<boolean>) => {
    if ((await succeeded) && navigation.isFocused()) navigation.goBack();
  };

  const save = form.handleSubmit(
    () => finishIf(run(() => editor.save(assignees.users))),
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
            right={changed && <DraftIndicator auditId={key.auditId} />}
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
            {saved?.refused && <Refusal action={saved} />}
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
            <View className="gap-3 md:flex-row md:gap-6">
              <View className="md:flex-1" {...anchorOf('dueDate')}>
                <DueDateField form={form} />
              </View>
              <View className="md:flex-1" {...anchorOf('assigneeId')}>
                <AssigneeField
                  form={form}
                  assignees={assignees}
                  mailedWhen={refused ? 'at the next sync' : 'when this report syncs'}
                />
              </View>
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

import { CommonActions } from '@react-navigation/native';
import { countOf, SUBJECT_TYPE_LABELS } from '@site-audit/core';
import { useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast } from '@/components/context/ToastContext';
import { useCommand } from '@/components/context/useCommand';
import { KeyboardFreeArea } from '@/components/ui/keyboard';
import { PickerList } from '@/components/ui/PickerList';
import { Screen } from '@/components/ui/Screen';
import { LoadingState } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/hooks/routes';
import { CATALOGUE, useStoreQuery } from '@/hooks/useStoreQuery';
import { createReport } from '@/services/editing/auditCommands';
import { listSubjects } from '@/services/store/downloads';
import { listTemplateChoices, type TemplateChoice } from '@/services/store/templates';

function TemplateStep({ onChoose }: { onChoose(template: TemplateChoice): void }) {
  const toast = useToast();
  const { data: templates } = useStoreQuery(['templates'], listTemplateChoices, CATALOGUE);
  if (!templates) return <LoadingState />;
  const choose = (key: string) => {
    const template = templates.find((each) => each.templateId === key);
    if (template?.problem) toast({ tone: 'danger', message: template.problem });
    else if (template) onChoose(template);
  };
  return (
    <PickerList
      title="Template"
      searchLabel="Search templates"
      emptyMessage="No templates are on this device yet. Refresh the Audits tab when you have a connection."
      items={templates.map(({ templateId, name, templateVersion, questionCount, problem }) => ({
        key: templateId,
        label: name,
        detail: `Version ${templateVersion} · ${problem ? 'Can’t be used' : countOf(questionCount, 'question')}`,
      }))}
      onSelect={choose}
    />
  );
}

function SubjectStep({ template, onCreated }: { template: TemplateChoice; onCreated(auditId: string): void }) {
  const run = useCommand();
  const creating = useRef(false);
  const { data: subjects } = useStoreQuery(['subjects'], listSubjects, CATALOGUE);
  if (!subjects) return <LoadingState />;
  const choose = async (key: string) => {
    const subject = subjects.find((each) => each.id === key);
    if (!subject || creating.current) return;
    creating.current = true;
    creating.current = await run(async (workspace) => onCreated(await createReport(workspace, template, subject)));
  };
  return (
    <PickerList
      title="Subject"
      searchLabel="Search subjects"
      emptyMessage="No subjects are on this device yet. Refresh the Audits tab when you have a connection."
      items={subjects.map(({ id, name, type, reference }) => ({
        key: id,
        label: name,
        detail: [SUBJECT_TYPE_LABELS[type], reference].filter(Boolean).join(' · '),
      }))}
      onSelect={(key) => void choose(key)}
    />
  );
}

export function NewReportScreen({ navigation, route }: ScreenProps<'NewReport'>) {
  const { bottom } = useSafeAreaInsets();
  const template = route.params?.template;
  const replaceSteps = (auditId: string) =>
    navigation.dispatch((state) => {
      const under = state.routes.filter(({ name }) => name !== 'NewReport');
      const routes = [...under, { key: auditId, name: 'Questionnaire', params: { auditId } }];
      return CommonActions.reset({ ...state, routes, index: under.length });
    });
  return (
    <KeyboardFreeArea>
      <Screen ground="surface" top={<TopBar title="New report" subtitle={template?.name} onBack={navigation.goBack} />}>
        <View className="w-full max-w-content flex-1 self-center" style={{ paddingBottom: bottom }}>
          <View className="px-[20px] pb-3 pt-4">
            <Text variant="caption" tone="muted">{`Step ${template ? 2 : 1} of 2`}</Text>
            <Text variant="title" heading={2}>
              {template ? 'Pick a subject' : 'Pick a template'}
            </Text>
          </View>
          {template ? (
            <SubjectStep template={template} onCreated={replaceSteps} />
          ) : (
            <TemplateStep onChoose={(chosen) => navigation.push('NewReport', { template: chosen })} />
          )}
        </View>
      </Screen>
    </KeyboardFreeArea>
  );
}

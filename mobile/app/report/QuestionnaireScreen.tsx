import { isEditable } from '@site-audit/core';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import Lock from 'lucide-react-native/icons/lock';

import { Questionnaire } from '@/components/questionnaire/Questionnaire';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { LoadingState } from '@/components/ui/Spinner';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/hooks/routes';
import { useAttachments } from '@/hooks/useAttachments';
import { useAudit } from '@/hooks/useAudit';
import { useOpenAudit } from '@/hooks/useOpenAudit';
import { describeError } from '@/services/errors';

export function QuestionnaireScreen({ navigation, route: { params } }: ScreenProps<'Questionnaire'>) {
  const { auditId } = params;
  const { editor, failure } = useOpenAudit(auditId);
  const { data: audit, error } = useAudit(auditId);
  const attachments = useAttachments(auditId);

  const problem =
    audit === null ? 'This audit is no longer on this device.' : (failure ?? (!audit && error && describeError(error)));
  const locked = audit && !isEditable(audit.status);

  // Photos and actions set the cards' heights, so the list waits for them rather than lay itself out twice.
  if (audit && editor && !problem && !locked && !attachments.isPending) {
    return (
      <Questionnaire key={auditId} audit={audit} editor={editor} attachments={attachments.data} request={params} />
    );
  }
  const goBack = () => navigation.goBack();
  return (
    <Screen ground="tint" top={<TopBar title={audit?.subjectName ?? 'Questionnaire'} onBack={goBack} />}>
      {problem ? (
        <EmptyState
          icon={FileWarning}
          title="This audit can’t be opened"
          message={problem}
          action={{ label: 'Back to Audits', onPress: () => navigation.popToTop() }}
        />
      ) : locked ? (
        <EmptyState
          icon={Lock}
          title="This report is locked"
          message="It has been marked ready, so its answers can’t be changed here."
          action={{ label: 'Review', onPress: () => navigation.popTo('Review', { auditId }) }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

import { FailureScreen } from '@/components/shell/FailureScreen';
import { ReviewBar } from '@/components/review/ReviewBar';
import { ReviewList } from '@/components/review/ReviewList';
import { ReviewTopBar } from '@/components/review/ReviewTopBar';
import { Screen } from '@/components/ui/Screen';
import { LoadingState } from '@/components/ui/Spinner';
import type { ScreenProps } from '@/hooks/routes';
import { useAttachments } from '@/hooks/useAttachments';
import { useAudit } from '@/hooks/useAudit';
import { useOpenAudit } from '@/hooks/useOpenAudit';
import { EVERYTHING } from '@/hooks/useStoreQuery';
import { useSyncHold } from '@/hooks/useSync';
import { describeError } from '@/services/errors';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const { auditId } = route.params;
  useSyncHold(auditId);
  // Answers too: the first of them, which start the audit, may still be on their way to the database.
  const { data: audit, error: auditError } = useAudit(auditId, EVERYTHING);
  const { data: attachments, error: attachmentsError } = useAttachments(auditId);
  const { editor, failure } = useOpenAudit(auditId);

  const readError = auditError ?? attachmentsError;
  const problem =
    audit === null ? 'It is no longer on this device.' : (failure ?? (readError && describeError(readError)));
  if (problem) {
    const action = { label: 'Back to Audits', onPress: () => navigation.popTo('Tabs', { screen: 'Audits' }) };
    return <FailureScreen title="This audit can’t be opened" message={problem} action={action} />;
  }

  return (
    <Screen top={<ReviewTopBar audit={audit} />} bottom={audit && editor && <ReviewBar audit={audit} />}>
      {audit && editor && attachments ? (
        <ReviewList audit={audit} editor={editor} attachments={attachments} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

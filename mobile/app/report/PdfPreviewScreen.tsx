import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { ReportView } from '@/components/review/ReportView';
import { ShareBar } from '@/components/review/ShareBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { LoadingState } from '@/components/ui/Spinner';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/hooks/routes';
import { useAudit } from '@/hooks/useAudit';
import { useReport } from '@/hooks/useReport';
import { useSyncHold } from '@/hooks/useSync';
import { describeError } from '@/services/errors';

const CRASHED = 'This device ran short of memory. Close other apps and try again.';

export function PdfPreviewScreen({ route, navigation }: ScreenProps<'PdfPreview'>) {
  const { auditId } = route.params;
  useSyncHold(auditId);
  const { data: audit } = useAudit(auditId);
  const { data: report, error, refetch } = useReport(auditId);
  const [crashed, setCrashed] = useState(false);
  const failure = crashed ? CRASHED : error && describeError(error);
  const retry = () => (crashed ? setCrashed(false) : refetch());

  return (
    <Screen
      top={<TopBar title="PDF preview" subtitle={audit?.subjectName} onBack={() => navigation.goBack()} />}
      bottom={report && <ShareBar report={report} />}
    >
      {failure ? (
        <EmptyState
          icon={TriangleAlert}
          title="The report can’t be shown"
          message={failure}
          action={{ label: 'Try again', onPress: retry }}
        />
      ) : report ? (
        <ReportView html={report.html} onCrash={() => setCrashed(true)} />
      ) : (
        <LoadingState message="Preparing the report…" />
      )}
    </Screen>
  );
}

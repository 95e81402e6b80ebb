import { TopBar } from '@/components/ui/TopBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LocalAudit } from '@/services/store/auditQueries';

export function ReviewTopBar({ audit }: { audit?: LocalAudit | null }) {
  const navigation = useAppNavigation();
  return <TopBar title="Review" subtitle={audit?.subjectName} onBack={() => navigation.goBack()} />;
}

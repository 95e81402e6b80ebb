import { isDeletable } from '@site-audit/core';
import Trash from 'lucide-react-native/icons/trash';

import { useDeleteAudit } from '@/components/audits/useDeleteAudit';
import { IconButton } from '@/components/ui/IconButton';
import { TopBar } from '@/components/ui/TopBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LocalAudit } from '@/services/store/auditQueries';

export function ReviewTopBar({ audit }: { audit?: LocalAudit | null }) {
  const navigation = useAppNavigation();
  const deleteAudit = useDeleteAudit();
  const remove = async () => {
    if (audit && (await deleteAudit(audit))) navigation.popToTop();
  };
  return (
    <TopBar
      title="Review"
      subtitle={audit?.subjectName}
      onBack={() => navigation.goBack()}
      right={
        audit &&
        isDeletable(audit.status) && <IconButton icon={Trash} tone="inverse" label="Delete audit" onPress={remove} />
      }
    />
  );
}

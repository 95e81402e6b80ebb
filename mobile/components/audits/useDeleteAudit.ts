import { useConfirm } from '@/components/context/ConfirmContext';
import { useCommand } from '@/components/context/useCommand';
import { deleteAudit } from '@/services/editing/auditCommands';
import type { LocalAudit } from '@/services/store/auditQueries';

import { deletionWarning } from './wording';

/** Asks, deletes, and resolves to whether the audit is gone. */
export function useDeleteAudit(): (audit: LocalAudit) => Promise<boolean> {
  const confirm = useConfirm();
  const run = useCommand();
  return async (audit) => {
    const comesBack = audit.origin === 'assigned' && !audit.replacedBy;
    const confirmed = await confirm({
      title: `Delete the audit of ${audit.subjectName}?`,
      message: [
        'Its answers, photos and actions will be deleted from this device. This can’t be undone.',
        deletionWarning(audit),
        comesBack && 'While it is assigned to you, it comes back empty at the next refresh.',
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: 'Delete',
      destructive: true,
    });
    return confirmed && run((workspace) => deleteAudit(workspace, audit.id));
  };
}

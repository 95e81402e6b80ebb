import { deletionWarning } from '@/components/audits/wording';
import { useConfirm } from '@/components/context/ConfirmContext';
import { useCommand } from '@/components/context/useCommand';
import { deletePhoto } from '@/services/photos/photoCommands';
import { readAudit } from '@/services/store/auditQueries';
import type { LocalPhoto } from '@/services/store/photos';

/** Asks first. */
export function useDeletePhoto(): (photo: LocalPhoto) => Promise<unknown> {
  const confirm = useConfirm();
  const run = useCommand();
  return (photo) =>
    run(async (workspace) => {
      const audit = await workspace.store.read((scope) => readAudit(scope, photo.auditId));
      const confirmed = await confirm({
        title: 'Delete this photo?',
        message: `The photo and its caption are removed from the report for good. ${deletionWarning(audit)}`.trim(),
        confirmLabel: 'Delete photo',
        destructive: true,
      });
      if (confirmed) await deletePhoto(workspace, photo);
    });
}

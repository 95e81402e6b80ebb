import { deletionWarning } from '@/components/audits/wording';
import { useConfirm } from '@/components/context/ConfirmContext';
import { useCommand } from '@/components/context/useCommand';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWorkspace } from '@/hooks/useSession';
import { deleteAction } from '@/services/editing/actionCommands';
import { discardDraft } from '@/services/editing/actionDrafting';
import type { StoredDraft } from '@/services/store/actionDrafts';
import type { ActionKey, LocalAction } from '@/services/store/actions';
import { readAudit } from '@/services/store/auditQueries';

export function useOpenAction() {
  const navigation = useAppNavigation();
  return ({ id, auditId }: ActionKey) => navigation.navigate('ActionForm', { auditId, actionId: id });
}

/** Asks first, and resolves to whether the action is gone. */
export function useDeleteAction() {
  const confirm = useConfirm();
  const run = useCommand();
  const { store } = useWorkspace();
  return async (action: LocalAction): Promise<boolean> => {
    const verb = action.refused ? 'Discard' : 'Delete';
    const warning = action.refused
      ? ''
      : deletionWarning(await store.read((scope) => readAudit(scope, action.auditId)));
    const confirmed = await confirm({
      title: `${verb} this action?`,
      message: `“${action.title}” will be removed from the report. This can’t be undone. ${warning}`.trim(),
      confirmLabel: verb,
      destructive: true,
    });
    return confirmed && run((workspace) => deleteAction(workspace, action));
  };
}

/** Asks first, and resolves to whether the draft is gone. */
export function useDiscardDraft() {
  const confirm = useConfirm();
  const run = useCommand();
  return async (draft: ActionKey & Pick<StoredDraft, 'isEdit'>): Promise<boolean> => {
    const confirmed = await confirm({
      title: draft.isEdit ? 'Discard your changes?' : 'Discard this draft?',
      message: draft.isEdit ? 'The action stays as it was last saved.' : 'What you have written will be lost.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    return confirmed && run((workspace) => discardDraft(workspace, draft));
  };
}

import { useWorkspace } from '@/hooks/useSession';
import type { Workspace } from '@/services/account/workspace';
import { describeError } from '@/services/errors';

import { useToast } from './ToastContext';

/** Runs something that the auditor asked for. A failure shows as a toast, and the promise says whether it worked. */
export function useCommand() {
  const workspace = useWorkspace();
  const toast = useToast();
  return (command: (workspace: Workspace) => Promise<unknown>): Promise<boolean> =>
    command(workspace).then(
      () => true,
      (error: unknown) => {
        toast({ tone: 'danger', message: describeError(error) });
        return false;
      },
    );
}

import { useCallback } from 'react';

import { useToast } from '@/components/context/ToastContext';
import { useWorkspace } from '@/hooks/useSession';
import type { Workspace } from '@/services/account/workspace';
import { describeError } from '@/services/errors';
import type { IntakeResult } from '@/services/photos/photoIntake';

import { describeIntake } from './wording';

/** A stable function that runs an intake and says, in one message, what did not become a photo. */
export function useAddPhotos() {
  const workspace = useWorkspace();
  const toast = useToast();
  return useCallback(
    (intake: (workspace: Workspace) => Promise<IntakeResult>): Promise<void> =>
      intake(workspace).then(
        (result) => {
          const message = describeIntake(result);
          if (message) toast({ tone: 'warning', message });
        },
        (error: unknown) => toast({ tone: 'danger', message: describeError(error) }),
      ),
    [workspace, toast],
  );
}

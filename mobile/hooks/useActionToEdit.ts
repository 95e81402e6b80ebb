import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { readAssignees } from '@/services/editing/assignees';
import { openAction, type ActionRequest } from '@/services/editing/openAction';

import { useSession } from './useSession';
import { CATALOGUE, useStoreQuery } from './useStoreQuery';

/** The action is read once for each form, and the user list again only when a refresh changes it. */
export function useActionToEdit(request: ActionRequest) {
  const { workspace, user } = useSession();
  const formId = useId();
  const action = useQuery({
    queryKey: ['action', formId, request],
    queryFn: () => openAction(workspace, request),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  const assignees = useStoreQuery(['assignees', formId], (scope) => readAssignees(scope, user.id), CATALOGUE);
  return { opened: action.data, assignees: assignees.data, failure: action.error ?? assignees.error };
}

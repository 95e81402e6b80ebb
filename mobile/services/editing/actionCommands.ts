import type { Workspace } from '../account/workspace';
import {
  deleteActionRow,
  dismissEmailFailure,
  findAction,
  putAction,
  type ActionKey,
  type FilledAction,
  type LocalAction,
} from '../store/actions';
import { forgetTyped } from './actionDrafting';

export async function saveAction({ store, autosave, sync }: Workspace, action: FilledAction): Promise<void> {
  // The draft lands first: were it to land later, it would bring back a draft of the saved action.
  await autosave.flush(action.auditId);
  const wasRefused = await store.write(async (scope) => {
    const before = await findAction(scope, action.id);
    await putAction(scope, { ...action, title: action.title.trim() });
    forgetTyped(autosave, action);
    return before?.refused;
  });
  // A correction to a refused action can go at once. Anything else waits for Mark ready.
  if (wasRefused) void sync.run();
}

export async function deleteAction({ store, autosave }: Workspace, action: ActionKey): Promise<void> {
  forgetTyped(autosave, action);
  await store.write((scope) => deleteActionRow(scope, action));
}

/** Resolves to the action as it stands afterwards. Without a connection it is still queued then. */
export async function resendEmail({ store, sync }: Workspace, action: ActionKey): Promise<LocalAction | null> {
  await sync.resendEmail(action);
  return store.read((scope) => findAction(scope, action.id));
}

export function dismissEmailWarning({ store }: Workspace, { id }: ActionKey): Promise<void> {
  return store.write((scope) => dismissEmailFailure(scope, id));
}

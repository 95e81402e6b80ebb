import type { Workspace } from '../account/workspace';
import { deleteDraft, putDraft, type ActionDraft } from '../store/actionDrafts';
import {
  deleteActionRow,
  dismissEmailFailure,
  findAction,
  putAction,
  type ActionKey,
  type FilledAction,
  type LocalAction,
} from '../store/actions';

const draftKey = ({ id }: ActionKey) => `draft:${id}`;

export function typeDraft({ autosave }: Workspace, draft: ActionDraft): void {
  autosave.save(draft.auditId, { key: draftKey(draft), topic: 'work', write: (scope) => putDraft(scope, draft) });
}

export async function discardDraft({ store, autosave }: Workspace, draft: ActionKey): Promise<void> {
  autosave.discard(draft.auditId, draftKey(draft));
  await store.write((scope) => deleteDraft(scope, draft.id));
}

export async function saveAction({ store, autosave, sync }: Workspace, action: FilledAction): Promise<void> {
  // The draft lands first: were it to land later, it would bring back a draft of the saved action.
  await autosave.flush(action.auditId);
  await store.write(async (scope) => {
    await putAction(scope, { ...action, title: action.title.trim() });
    autosave.discard(action.auditId, draftKey(action));
  });
  // A correction to a refused action can go at once. Anything else waits for Mark ready.
  void sync.run();
}

export async function deleteAction({ store, autosave }: Workspace, action: ActionKey): Promise<void> {
  autosave.discard(action.auditId, draftKey(action));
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

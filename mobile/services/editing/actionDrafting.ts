import type { Workspace } from '../account/workspace';
import { deleteDraft, listDrafts, putDraft, type StoredDraft } from '../store/actionDrafts';
import type { ActionKey } from '../store/actions';
import type { Autosave } from './autosave';

const draftKey = ({ id }: ActionKey) => `draft:${id}`;

/** Each draft as last typed, by id. While the disk refuses a write, this is the only copy that a form can open. */
const typedDrafts = new WeakMap<Autosave, Map<string, StoredDraft>>();

export function forgetTyped(autosave: Autosave, draft: ActionKey): void {
  typedDrafts.get(autosave)?.delete(draft.id);
  autosave.discard(draft.auditId, draftKey(draft));
}

export function typeDraft({ autosave }: Workspace, draft: StoredDraft): void {
  typedDrafts.set(autosave, (typedDrafts.get(autosave) ?? new Map<string, StoredDraft>()).set(draft.id, draft));
  autosave.save(draft.auditId, { key: draftKey(draft), topic: 'work', write: (scope) => putDraft(scope, draft) });
}

/** For a form that is back to how it began, and so has nothing to keep. */
export function withdrawDraft({ autosave }: Workspace, draft: ActionKey): void {
  typedDrafts.get(autosave)?.delete(draft.id);
  autosave.save(draft.auditId, { key: draftKey(draft), topic: 'work', write: (scope) => deleteDraft(scope, draft.id) });
}

/** An audit's drafts, with any that have not reached the disk. */
export async function readCurrentDrafts({ store, autosave }: Workspace, auditId: string): Promise<StoredDraft[]> {
  const allOnDisk = await autosave.flush(auditId);
  const stored = await store.read((scope) => listDrafts(scope, auditId));
  if (allOnDisk) return stored;
  const typed = [...(typedDrafts.get(autosave)?.values() ?? [])].filter((draft) => draft.auditId === auditId);
  return [...new Map([...stored, ...typed].map((draft) => [draft.id, draft])).values()];
}

export async function discardDraft({ store, autosave }: Workspace, draft: ActionKey): Promise<void> {
  forgetTyped(autosave, draft);
  await store.write((scope) => deleteDraft(scope, draft.id));
}

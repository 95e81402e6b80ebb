import { listDrafts, type ActionDraft } from './actionDrafts';
import { listActions, type LocalAction } from './actions';
import { listPhotos, type LocalPhoto } from './photos';
import type { Scope } from './store';

export interface Attachments {
  photos: LocalPhoto[];
  actions: LocalAction[];
  drafts: ActionDraft[];
}

/** Plain data, so that a re-read leaves the identity of every question's part that didn't change. */
export interface AuditAttachments extends Attachments {
  byQuestion: Record<string, Attachments>;
}

const NONE: Attachments = { photos: [], actions: [], drafts: [] };

// The prefix keeps a question called "constructor" from finding Object's.
const keyOf = (questionId: string | null | undefined) => (questionId ? `question:${questionId}` : 'unlinked');

/** With a null `questionId`, those linked to no question. */
export function attachmentsOf(all: AuditAttachments | undefined, questionId: string | null): Attachments {
  return all?.byQuestion[keyOf(questionId)] ?? NONE;
}

export async function readAttachments(scope: Scope, auditId: string): Promise<AuditAttachments> {
  const [photos, actions, drafts] = await Promise.all([
    listPhotos(scope, auditId),
    listActions(scope, auditId),
    listDrafts(scope, auditId),
  ]);
  const byQuestion: AuditAttachments['byQuestion'] = {};
  const group = (questionId?: string | null) =>
    (byQuestion[keyOf(questionId)] ??= { photos: [], actions: [], drafts: [] });
  for (const photo of photos) group(photo.questionId).photos.push(photo);
  for (const action of actions) group(action.questionId).actions.push(action);
  for (const draft of drafts) group(draft.fields.questionId).drafts.push(draft);
  return { photos, actions, drafts, byQuestion };
}

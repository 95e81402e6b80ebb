import type { RevisionSummary } from '../store/revisions';

/**
 * The present assignee's, or failing that the last submitter's; and among that user's, the one with the highest
 * sequence, then the last to arrive. `revisions` are oldest first.
 */
export function currentRevision<Revision extends RevisionSummary>(
  revisions: Revision[],
  assigneeId: string,
): Revision | undefined {
  const authorId = revisions.some((each) => each.authorId === assigneeId) ? assigneeId : revisions.at(-1)?.authorId;
  return revisions
    .filter((each) => each.authorId === authorId)
    .sort((first, second) => first.sequence - second.sequence)
    .at(-1);
}

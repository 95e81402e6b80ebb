import type { ActionDraft } from '@/services/store/actionDrafts';

export const UNSAVED_CHANGES = 'Unsaved changes';

export function draftTitle({ fields }: ActionDraft): string {
  return fields.title.trim() || 'Untitled action';
}

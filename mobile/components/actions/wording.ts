export const UNSAVED_CHANGES = 'Unsaved changes';

export function draftTitle({ title }: { title: string }): string {
  return title.trim() || 'Untitled action';
}

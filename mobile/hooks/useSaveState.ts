import { useStore } from 'zustand';

import type { SaveState } from '@/services/editing/autosave';

import { useWorkspace } from './useSession';

/** Whether all of an audit's work is on disk: its edits, and the photos still on their way in. */
export function useSaveState(auditId: string): SaveState {
  const { autosave, photos } = useWorkspace();
  const edits = useStore(autosave.states, (states) => states[auditId]);
  const intake = useStore(photos.state, ({ incoming }): SaveState => {
    const own = incoming.filter((photo) => photo.auditId === auditId);
    if (own.length === 0) return 'saved';
    return own.some((photo) => photo.failed) ? 'failed' : 'saving';
  });
  return intake === 'failed' ? intake : (edits ?? intake);
}

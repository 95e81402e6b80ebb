import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { IncomingPhoto } from '@/services/photos/photoIntake';
import type { LocalPhoto, PhotoTarget } from '@/services/store/photos';

import { useWorkspace } from './useSession';

/** A question's photos that are still on their way in, and not among `stored`. */
export function useIncomingPhotos({ auditId, questionId }: PhotoTarget, stored: LocalPhoto[]): IncomingPhoto[] {
  const incoming = useStore(
    useWorkspace().photos.state,
    useShallow((state) => state.incoming.filter((each) => each.auditId === auditId && each.questionId === questionId)),
  );
  return incoming.filter(({ id }) => !stored.some((photo) => photo.id === id));
}

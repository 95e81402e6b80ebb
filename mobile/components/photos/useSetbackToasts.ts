import { useEffect } from 'react';

import { useToast } from '@/components/context/ToastContext';
import { useWorkspace } from '@/hooks/useSession';

import { describeSetbacks } from './wording';

/** Says which files did not become photos. */
export function useSetbackToasts(): void {
  const { photos } = useWorkspace();
  const toast = useToast();
  useEffect(() => {
    const announce = () => {
      const setbacks = photos.takeSetbacks();
      if (setbacks.length > 0) toast({ tone: 'warning', message: describeSetbacks(setbacks) });
    };
    announce();
    return photos.state.subscribe(announce);
  }, [photos, toast]);
}

import { useEffect } from 'react';

import { useToast } from '@/components/context/ToastContext';
import { useWorkspace } from '@/hooks/useSession';
import type { Setback } from '@/services/photos/photoIntake';

import { describeSetbacks } from './wording';

const READING_MILLISECONDS = 4000;

/** Says which files did not become photos. */
export function useSetbackToasts(): void {
  const { photos } = useWorkspace();
  const toast = useToast();
  useEffect(() => {
    let shown: { setbacks: Setback[]; at: number } | undefined;
    const announce = () => {
      const news = photos.takeSetbacks();
      if (news.length === 0) return;
      // A toast replaces the last, so it repeats what there was no time to read.
      const unread = shown && Date.now() - shown.at < READING_MILLISECONDS ? shown.setbacks : [];
      shown = { setbacks: [...unread, ...news], at: Date.now() };
      toast({ tone: 'warning', message: describeSetbacks(shown.setbacks) });
    };
    announce();
    return photos.state.subscribe(announce);
  }, [photos, toast]);
}

import { useEffect } from 'react';

import { useWorkspace } from '@/hooks/useSession';
import { saveLastQuestion } from '@/services/store/auditChanges';

import type { ListGuide } from './listGuide';

const REST_MILLISECONDS = 500;

/** Notes where the auditor is once they rest there. It isn't their work, so a failed write goes unmentioned. */
export function useRememberedPlace(auditId: string, guide: ListGuide): void {
  const { store } = useWorkspace();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const save = () => {
      clearTimeout(timer);
      timer = undefined;
      const { place } = guide.state.getState();
      if (place) store.write((scope) => saveLastQuestion(scope, auditId, place.question.id), []).catch(() => undefined);
    };
    const stop = guide.state.subscribe(({ place }, previous) => {
      if (place === previous.place) return;
      clearTimeout(timer);
      timer = setTimeout(save, REST_MILLISECONDS);
    });
    return () => {
      stop();
      if (timer !== undefined) save();
    };
  }, [store, auditId, guide]);
}

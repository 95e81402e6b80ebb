import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';

import { useToast } from '@/components/context/ToastContext';
import { useCommand } from '@/components/context/useCommand';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { markReady } from '@/services/editing/auditCommands';
import { listDrafts, type StoredDraft } from '@/services/store/actionDrafts';

/** Mark ready, which first stops at any action drafts: they are in `drafts` until the auditor decides. */
export function useMarkReady(auditId: string) {
  const navigation = useAppNavigation();
  const run = useCommand();
  const toast = useToast();
  const [drafts, setDrafts] = useState<StoredDraft[]>([]);
  const [busy, setBusy] = useState(false);

  const dropQuestionnaire = () =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.name !== 'Questionnaire');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });

  async function mark({ despiteDrafts = false } = {}) {
    setDrafts([]);
    setBusy(true);
    // An Undo still on offer would change an answer after the lock.
    toast(null);
    await run(async (workspace) => {
      await workspace.photos.flush(auditId);
      await workspace.autosave.flush(auditId);
      const unfinished = despiteDrafts ? [] : await workspace.store.read((scope) => listDrafts(scope, auditId));
      // Photos can take a while. An auditor who has left meanwhile may be editing again, and nothing holds the sync.
      if (!navigation.isFocused()) return;
      if (unfinished.length > 0) return setDrafts(unfinished);
      await markReady(workspace, auditId);
      dropQuestionnaire();
    });
    setBusy(false);
  }

  return { mark, busy, drafts, dismissDrafts: () => setDrafts([]) };
}

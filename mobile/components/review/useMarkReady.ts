import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';

import { useToast } from '@/components/context/ToastContext';
import { useCommand } from '@/components/context/useCommand';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { markReady } from '@/services/editing/auditCommands';
import { listUnfinishedActions, type UnfinishedAction } from '@/services/editing/unfinishedActions';

/** Mark ready, which first stops at any unfinished actions: they are in `unfinished` until the auditor decides. */
export function useMarkReady(auditId: string) {
  const navigation = useAppNavigation();
  const run = useCommand();
  const toast = useToast();
  const [unfinished, setUnfinished] = useState<UnfinishedAction[]>([]);
  const [busy, setBusy] = useState(false);

  const dropQuestionnaire = () =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.name !== 'Questionnaire');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });

  async function mark({ anyway = false } = {}) {
    setUnfinished([]);
    setBusy(true);
    // An Undo still on offer would change an answer after the lock.
    toast(null);
    await run(async (workspace) => {
      await workspace.photos.flush(auditId);
      await workspace.autosave.flush(auditId);
      const found = anyway ? [] : await workspace.store.read((scope) => listUnfinishedActions(scope, auditId));
      // Photos can take a while. An auditor who has left meanwhile may be editing again, and nothing holds the sync.
      if (!navigation.isFocused()) return;
      if (found.length > 0) return setUnfinished(found);
      await markReady(workspace, auditId);
      dropQuestionnaire();
    });
    setBusy(false);
  }

  return { mark, busy, unfinished, dismiss: () => setUnfinished([]) };
}

import { countOf } from '@site-audit/core';
import LogOut from 'lucide-react-native/icons/log-out';

import { useConfirm } from '@/components/context/ConfirmContext';
import { useCommand } from '@/components/context/useCommand';
import { Button } from '@/components/ui/Button';
import { useAccounts } from '@/hooks/useSession';
import { useIsOffline } from '@/hooks/useSync';
import { listQueuedAudits } from '@/services/store/auditQueries';

export function SignOutButton() {
  const accounts = useAccounts();
  const confirm = useConfirm();
  const run = useCommand();
  const offline = useIsOffline();

  const signOut = () =>
    run(async ({ store, autosave }) => {
      const allSaved = await autosave.flushAll();
      const unsynced = (await store.read(listQueuedAudits)).length;
      const warnings = [
        unsynced > 0 &&
          `You have ${countOf(unsynced, 'unsynced audit')}. That work stays on this device, but won’t sync until you sign in again.`,
        !allSaved && 'Some changes are not saved yet, and will be lost if the app closes. Free some space first.',
        offline && 'You are offline.',
      ].filter(Boolean);
      const confirmed =
        warnings.length === 0 ||
        (await confirm({
          title: 'Sign out?',
          message: [...warnings, 'Signing back in needs a connection.'].join(' '),
          confirmLabel: 'Sign out anyway',
          destructive: true,
        }));
      if (confirmed) await accounts.signOut();
    });

  return <Button variant="dangerSoft" icon={LogOut} label="Sign out" onPress={signOut} />;
}

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';
import { useSyncState } from '@/hooks/useSync';

import { SignInForm } from './SignInForm';

export function SignInPrompt() {
  const { workspace, orgCode, user } = useSession();
  const prompting = useSyncState((state) => state.prompting);
  return (
    <Sheet visible={prompting} title="Sign in again to sync" onClose={() => workspace.sync.dismissPrompt()}>
      <Text tone="muted">{`Your session has ended, and your work is safe on this device. Enter the password for ${user.email}, or close this and keep working.`}</Text>
      <SignInForm known={{ orgCode, email: user.email }} />
    </Sheet>
  );
}

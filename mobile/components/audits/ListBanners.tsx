import WifiOff from 'lucide-react-native/icons/wifi-off';

import { StorageWarning } from '@/components/photos/StorageWarning';
import { Banner } from '@/components/ui/Banner';
import { useRefresh } from '@/hooks/useRefresh';
import { useWorkspace } from '@/hooks/useSession';
import { useIsOffline } from '@/hooks/useSync';
import { isFailure } from '@/services/api/apiError';
import { describeError } from '@/services/errors';

function ConnectionBanner() {
  const { sync } = useWorkspace();
  const offline = useIsOffline();
  const { failure } = useRefresh();
  if (offline)
    return <Banner strip tone="warning" icon={WifiOff} message="Offline. Your work is saved on this device." />;
  if (isFailure(failure, 'unauthorised')) {
    const action = { label: 'Sign in', onPress: () => sync.promptSignIn() };
    return <Banner strip tone="warning" message="Your session has ended. You can keep working." action={action} />;
  }
  return failure && <Banner strip tone="warning" message={`The refresh didn’t finish. ${describeError(failure)}`} />;
}

export function ListBanners() {
  return (
    <>
      <ConnectionBanner />
      <StorageWarning />
    </>
  );
}

import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/elements';
import { useSaveState } from '@/hooks/useSaveState';
import { useWorkspace } from '@/hooks/useSession';

const BADGES = {
  saved: { label: 'Saved', icon: Check, tone: 'inverse' },
  saving: { label: 'Saving…', tone: 'inverse' },
  failed: { label: 'Not saved', icon: TriangleAlert, tone: 'danger' },
} as const;

export function SaveIndicator({ auditId }: { auditId: string }) {
  const state = useSaveState(auditId);
  return (
    // Wide enough for either everyday state, so that the bar doesn't shift at each key.
    <Box testID="save-state" className="min-w-[4.75rem]">
      <Badge {...BADGES[state]} className="justify-center" />
    </Box>
  );
}

export function SaveFailure({ auditId }: { auditId: string }) {
  const { autosave, photos } = useWorkspace();
  if (useSaveState(auditId) !== 'failed') return null;
  return (
    <Banner
      strip
      tone="danger"
      message="This device couldn’t store your latest changes. Keep the app open and free some space: they are saved as soon as there is room."
      action={{ label: 'Try again', onPress: () => Promise.all([autosave.flush(auditId), photos.flush(auditId)]) }}
    />
  );
}

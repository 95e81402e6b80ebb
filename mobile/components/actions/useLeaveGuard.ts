import { usePreventRemove } from '@react-navigation/native';

import { useConfirm } from '@/components/context/ConfirmContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Asks before the screen closes on changes that no draft holds. */
export function useLeaveGuard(guarded: boolean): void {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  usePreventRemove(guarded, async ({ data }) => {
    const confirmed = await confirm({
      title: 'Discard your changes?',
      message: 'A correction is kept only when you save it.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (confirmed) navigation.dispatch(data.action);
  });
}

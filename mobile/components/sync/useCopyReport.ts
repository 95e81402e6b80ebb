import { useConfirm } from '@/components/context/ConfirmContext';
import { useToast } from '@/components/context/ToastContext';
import { useCommand } from '@/components/context/useCommand';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { copyToNewReport } from '@/services/editing/copyReport';

/** Copies a refused audit, says what didn't fit, and opens the copy. */
export function useCopyReport(): (auditId: string) => Promise<unknown> {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const run = useCommand();
  return (originalId) =>
    run(async (workspace) => {
      const { auditId, leftBehind } = await copyToNewReport(workspace, originalId);
      if (leftBehind.length === 0) toast({ tone: 'success', message: 'Everything was copied to this new report.' });
      const open =
        leftBehind.length === 0 ||
        (await confirm({
          title: 'Copied, but not everything fitted',
          message: [...leftBehind.map((line) => `• ${line}`), '', 'The original is kept until you delete it.'].join(
            '\n',
          ),
          confirmLabel: 'Open the copy',
          cancelLabel: 'Later',
        }));
      if (!open) return;
      navigation.popTo('Tabs');
      navigation.navigate('Questionnaire', { auditId });
    });
}

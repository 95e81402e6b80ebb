import { useIsFocused } from '@react-navigation/native';
import { countOf } from '@site-audit/core';
import { useQuery } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';

import { useConfirm } from '@/components/context/ConfirmContext';
import { useCommand } from '@/components/context/useCommand';
import { formatBytes } from '@/components/sync/wording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useWorkspace } from '@/hooks/useSession';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { readStorageUse } from '@/services/account/storageUse';
import { countSyncedDrafts, listFullySynced, removeSyncedAudits } from '@/services/editing/auditCommands';

import { SettingRow } from './SettingRow';

export function StorageCard() {
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const run = useCommand();
  const { data: use, refetch } = useQuery({
    queryKey: ['storage'],
    queryFn: () => readStorageUse(workspace),
    enabled: useIsFocused(),
    networkMode: 'always',
  });
  const { data: removable = 0 } = useStoreQuery(['removable'], async (scope) => (await listFullySynced(scope)).length);

  const remove = async () => {
    const drafts = await workspace.store.read(countSyncedDrafts);
    const loss = drafts > 0 ? ` This also deletes ${countOf(drafts, 'draft action')} that the server never got.` : '';
    const confirmed = await confirm({
      title: `Remove ${countOf(removable, 'synced audit')} from this device?`,
      message: `The server keeps the answers, photos and actions. You will no longer be able to open or share them here.${loss}`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!confirmed) return;
    await removeSyncedAudits(workspace);
    await refetch();
  };

  const free = typeof use?.freeBytes === 'number' ? ` · ${formatBytes(use.freeBytes)} free` : '';
  return (
    <Card flush>
      <SettingRow icon={HardDrive} label="Storage used" detail={use ? formatBytes(use.usedBytes) + free : '…'} />
      {removable > 0 && (
        <Button
          compact
          variant="secondary"
          className="mx-4 mb-4"
          label={`Remove ${countOf(removable, 'synced audit')}`}
          onPress={() => run(remove)}
        />
      )}
    </Card>
  );
}

import { FlashList } from '@shopify/flash-list';
import { isEditable } from '@site-audit/core';

import { EmailFailure } from '@/components/actions/EmailFailure';
import { ListBanners } from '@/components/audits/ListBanners';
import { QueueCard } from '@/components/sync/QueueCard';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { Card } from '@/components/ui/Card';
import { Content, Screen } from '@/components/ui/Screen';
import { LoadingState } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useQueue } from '@/hooks/useQueue';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useWait } from '@/hooks/useWait';
import { listFailedEmails } from '@/services/store/actions';

const NO_POSITION_KEEPING = { disabled: true };

export function SyncScreen() {
  const { data: queue } = useQueue();
  const { data: failedEmails = [] } = useStoreQuery(['failedEmails'], listFailedEmails);
  const waitOf = useWait();
  const top = (
    <>
      <TopBar title="Sync" />
      <ListBanners />
    </>
  );
  if (!queue) return <Screen top={top}>{<LoadingState />}</Screen>;
  const unready = queue.filter(({ audit }) => isEditable(audit.status));
  const locked = queue.filter(({ audit }) => !isEditable(audit.status));
  return (
    <Screen top={top}>
      <FlashList
        data={[...locked, ...failedEmails, ...unready]}
        keyExtractor={(row) => ('audit' in row ? row.audit.id : row.id)}
        getItemType={(row) => ('audit' in row ? 'audit' : 'email')}
        maintainVisibleContentPosition={NO_POSITION_KEEPING}
        ListHeaderComponent={
          <Content className="pb-3 pt-4">
            <SyncSummary queue={queue} />
          </Content>
        }
        ListEmptyComponent={
          <Text variant="small" tone="muted" centred className="px-8 py-4">
            Nothing is waiting. A report is sent from here once you mark it ready.
          </Text>
        }
        renderItem={({ item: row }) => (
          <Content className="pb-3">
            {'audit' in row ? (
              <QueueCard key={row.audit.id} queued={row} wait={waitOf(row)} />
            ) : (
              <Card key={row.id} className="gap-2.5">
                <Text variant="subtitle" weight="bold" heading={2}>
                  {row.title}
                </Text>
                <EmailFailure action={row} />
              </Card>
            )}
          </Content>
        )}
      />
    </Screen>
  );
}

import { FlashList } from '@shopify/flash-list';
import { isEditable } from '@site-audit/core';
import Inbox from 'lucide-react-native/icons/inbox';

import { ListBanners } from '@/components/audits/ListBanners';
import { FailedEmailCard } from '@/components/sync/FailedEmailCard';
import { QueueCard } from '@/components/sync/QueueCard';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import { NO_POSITION_KEEPING } from '@/components/ui/listOptions';
import { Content, Screen } from '@/components/ui/Screen';
import { LoadingState } from '@/components/ui/Spinner';
import { TopBar } from '@/components/ui/TopBar';
import { useQueue } from '@/hooks/useQueue';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useWait } from '@/hooks/useWait';
import { describeError } from '@/services/errors';
import { listFailedEmails, type LocalAction } from '@/services/store/actions';
import type { QueuedAudit } from '@/services/store/queuedAudits';

type Row = QueuedAudit | LocalAction;

const keyOf = (row: Row) => ('audit' in row ? row.audit.id : row.id);
const typeOf = (row: Row) => ('audit' in row ? 'audit' : 'email');

function RowCard({ row }: { row: Row }) {
  const waitOf = useWait();
  return 'audit' in row ? <QueueCard queued={row} wait={waitOf(row)} /> : <FailedEmailCard action={row} />;
}

function QueueList() {
  const { data: queue, error, refetch } = useQueue();
  const { data: failedEmails = [] } = useStoreQuery(['failedEmails'], listFailedEmails);
  if (error) {
    const action = { label: 'Try again', onPress: () => refetch() };
    return <EmptyState icon={Inbox} title="The queue can’t be read" message={describeError(error)} action={action} />;
  }
  if (!queue) return <LoadingState />;
  const unready = queue.filter(({ audit }) => isEditable(audit.status));
  const locked = queue.filter(({ audit }) => !isEditable(audit.status));
  return (
    <FlashList<Row>
      data={[...locked, ...failedEmails, ...unready]}
      keyExtractor={keyOf}
      getItemType={typeOf}
      maintainVisibleContentPosition={NO_POSITION_KEEPING}
      ListHeaderComponent={
        <Content className="pb-3 pt-4">
          <SyncSummary queue={queue} />
        </Content>
      }
      ListEmptyComponent={
        <EmptyState
          icon={Inbox}
          title="Nothing is waiting"
          message="A report shows here from its first answer, and is sent once you mark it ready."
        />
      }
      renderItem={({ item: row }) => (
        <Content className="pb-3">
          {/* Keyed, so that a recycled card doesn't keep another audit's busy button. */}
          <RowCard key={keyOf(row)} row={row} />
        </Content>
      )}
    />
  );
}

export function SyncScreen() {
  const top = (
    <>
      <TopBar title="Sync" />
      <ListBanners />
    </>
  );
  return (
    <Screen top={top}>
      <QueueList />
    </Screen>
  );
}

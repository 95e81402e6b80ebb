import { FlashList } from '@shopify/flash-list';
import { isEditable } from '@site-audit/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';

import { AuditCard } from '@/components/audits/AuditCard';
import { ListBanners } from '@/components/audits/ListBanners';
import { ListShortcuts } from '@/components/audits/ListShortcuts';
import { OfflineReadiness } from '@/components/audits/OfflineReadiness';
import { useDeleteAudit } from '@/components/audits/useDeleteAudit';
import { STATUS_LABELS } from '@/components/audits/wording';
import { useToast } from '@/components/context/ToastContext';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NO_POSITION_KEEPING, useDrawDistance } from '@/components/ui/listOptions';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Content, Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { LoadingState } from '@/components/ui/Spinner';
import { TopBar } from '@/components/ui/TopBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAuditRows } from '@/hooks/useAuditRows';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { useQueue } from '@/hooks/useQueue';
import { useRefresh } from '@/hooks/useRefresh';
import { useIsOffline } from '@/hooks/useSync';
import { useToday } from '@/hooks/useToday';
import { useWait } from '@/hooks/useWait';
import { describeError } from '@/services/errors';

export function AuditsScreen() {
  const navigation = useAppNavigation();
  const toast = useToast();
  const [query, setQuery] = useState('');
  const [pulling, setPulling] = useState(false);
  const { audits, rows, error } = useAuditRows(query);
  const { refresh, refreshing } = useRefresh();
  const offline = useIsOffline();
  const open = useOpenScreen();
  const deleteAudit = useDeleteAudit();
  const drawDistance = useDrawDistance();
  const today = useToday();
  const waitOf = useWait();
  const heldForWifi = useQueue().data?.filter((queued) => waitOf(queued)?.reason === 'wifi');
  const waitingForWifi = new Set(heldForWifi?.map(({ audit }) => audit.id));

  const refreshNow = async () => {
    if (offline) return toast({ message: 'You’re offline. The list refreshes when the connection returns.' });
    setPulling(true);
    // A failure shows in the banner.
    await refresh().catch(() => undefined);
    setPulling(false);
  };

  const nothingToList = () => {
    if (error) return <Banner tone="danger" message={describeError(error)} className="m-4" />;
    if (!audits || (refreshing && !pulling && audits.length === 0)) return <LoadingState />;
    if (audits.length > 0) return <EmptyState icon={SearchX} title="No matches" message="Try fewer words." />;
    return <EmptyState icon={ClipboardList} message="No audits yet — pull to refresh or start a new report." />;
  };

  const newReport = (
    <Button
      compact
      variant="onPrimary"
      icon={Plus}
      label="New report"
      onPress={() => navigation.navigate('NewReport')}
    />
  );
  return (
    <Screen
      top={
        <>
          <TopBar title="Audits" right={newReport} />
          <ListBanners />
        </>
      }
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => ('group' in row ? row.group : row.id)}
        getItemType={(row) => ('group' in row ? 'heading' : 'audit')}
        keyboardShouldPersistTaps="handled"
        drawDistance={drawDistance}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={NO_POSITION_KEEPING}
        refreshControl={<PullToRefresh refreshing={pulling} onRefresh={() => void refreshNow()} />}
        ListHeaderComponent={
          <Content className="pt-4">
            <SearchField label="Search audits" value={query} onChangeText={setQuery} />
            <OfflineReadiness
              audits={audits?.filter((audit) => isEditable(audit.status) && !audit.problem).length ?? 0}
              onRefresh={refreshNow}
            />
            {!query && <ListShortcuts audits={rows.filter((row) => 'id' in row)} today={today} onOpen={open} />}
          </Content>
        }
        ListEmptyComponent={nothingToList()}
        ListFooterComponent={<View className="h-2" />}
        renderItem={({ item: row }) => (
          <Content className="pb-3">
            {'group' in row ? (
              <SectionHeading title={STATUS_LABELS[row.group]} count={row.count} className="pt-1" />
            ) : (
              <AuditCard
                audit={row}
                today={today}
                waitingForWifi={waitingForWifi.has(row.id)}
                onOpen={open}
                onDelete={deleteAudit}
              />
            )}
          </Content>
        )}
      />
    </Screen>
  );
}

import { countOf } from '@site-audit/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/hooks/useSession';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { readAccountTimes } from '@/services/store/accounts';
import { readLogoState } from '@/services/store/downloads';
import type { Scope } from '@/services/store/store';
import { listTemplateChoices } from '@/services/store/templates';

import { describeMoment } from './wording';

async function readReadiness(scope: Scope) {
  const checklists = (await listTemplateChoices(scope)).filter((template) => !template.problem).length;
  return { checklists, logo: await readLogoState(scope), ...(await readAccountTimes(scope)) };
}

interface OfflineReadinessProps {
  /** Those that can be worked on. */
  audits: number;
  onRefresh(): Promise<void>;
}

export function OfflineReadiness({ audits, onRefresh }: OfflineReadinessProps) {
  const { clock } = useWorkspace().device;
  const { data } = useStoreQuery(['readiness'], readReadiness);
  const lacking = data?.logo.isHeld ? '' : ', without the PDF’s logo';
  const summary = data?.lastRefreshAt
    ? `Ready offline: ${countOf(audits, 'audit')}, ${countOf(data.checklists, 'checklist')}\nRefreshed ${describeMoment(data.lastRefreshAt, clock.now())}${lacking}`
    : 'Nothing is downloaded for offline work yet.';
  return (
    <View className="flex-row items-center gap-2 py-1">
      <Text variant="caption" tone="muted" className="flex-1" testID="offline-readiness">
        {data ? summary : ''}
      </Text>
      <IconButton icon={RefreshCw} size={18} tone="primary" label="Refresh" onPress={onRefresh} />
    </View>
  );
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { countOf } from '@site-audit/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import { useId } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/elements';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useReportedBarHeight } from '@/components/ui/useBarClearance';
import type { TabRoutes } from '@/hooks/routes';
import { EVERYTHING, useStoreQuery } from '@/hooks/useStoreQuery';
import { countQueue } from '@/services/store/queue';

const TABS: [keyof TabRoutes, Glyph][] = [
  ['Audits', ClipboardList],
  ['Sync', RefreshCw],
  ['Settings', Settings],
];

/** Our own, because the stock bar has a fixed height and cuts its labels off at large text sizes. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { data: pending = 0 } = useStoreQuery(['pending'], countQueue, EVERYTHING);
  const pendingInWords = countOf(pending, 'pending item');
  const badgeId = useId();
  const reportHeight = useReportedBarHeight();
  return (
    <View
      className="border-t border-line bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" onLayout={reportHeight} className="w-full max-w-sheet flex-row self-center">
        {TABS.map(([name, icon]) => {
          const selected = state.routes[state.index]?.name === name;
          const badged = name === 'Sync' && pending > 0;
          return (
            <View key={name} className="grow basis-0">
              <Touchable
                role="tab"
                aria-label={name}
                aria-selected={selected}
                // The same words for a phone's screen reader and for a browser's.
                {...(badged && { accessibilityHint: pendingInWords, 'aria-describedby': badgeId })}
                onPress={() => navigation.navigate(name)}
                className="min-h-[56px] grow items-center gap-0.5 pb-[6px] pt-[8px] active:bg-pressed"
              >
                <View className={`rounded-full px-[16px] py-1 ${selected ? 'bg-tint' : 'bg-transparent'}`}>
                  <Icon icon={icon} size={22} tone={selected ? 'primary' : 'muted'} />
                </View>
                <Text variant="caption" weight={selected ? 'semibold' : 'medium'} tone={selected ? 'primary' : 'muted'}>
                  {name}
                </Text>
              </Touchable>
              {badged && (
                <View
                  id={badgeId}
                  aria-label={pendingInWords}
                  aria-hidden
                  pointerEvents="none"
                  className="absolute left-1/2 top-[4px] ml-[5px] min-w-5 rounded-full bg-primary px-1.5 py-0.5"
                >
                  <Text variant="caption" weight="bold" tone="inverse" centred testID="sync-badge">
                    {pending > 99 ? '99+' : pending}
                  </Text>
                </View>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

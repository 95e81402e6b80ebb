import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface TopBarProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  right?: ReactNode;
}

export function TopBar({ title, subtitle, onBack, right }: TopBarProps) {
  const { top, left, right: rightInset } = useSafeAreaInsets();
  return (
    <View className="bg-primary" style={{ paddingTop: top, paddingLeft: left, paddingRight: rightInset }}>
      <View
        className={`min-h-[64px] flex-row flex-wrap content-center items-center justify-end gap-x-2 py-[8px] pr-[16px] ${onBack ? 'pl-[6px]' : 'pl-[16px]'}`}
      >
        <View className="shrink grow basis-32 flex-row items-center gap-1">
          {onBack && <IconButton icon={ArrowLeft} label="Back" tone="inverse" onPress={onBack} />}
          <View className="flex-1">
            <Text variant={subtitle ? 'subtitle' : 'title'} weight="bold" tone="inverse" heading={1} numberOfLines={1}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="inverseMuted" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
        </View>
        {right ? <View className="max-w-full flex-row items-center gap-1">{right}</View> : null}
      </View>
    </View>
  );
}

import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface DarkScreenProps {
  title: string;
  subtitle?: string;
  closeLabel: string;
  onClose: () => void;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The black, full-window frame of the camera and the viewer. */
export function DarkScreen({ title, subtitle, closeLabel, onClose, trailing, children }: DarkScreenProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-black"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="flex-row items-center gap-[8px] p-[8px]">
        <IconButton icon={X} tone="inverse" label={closeLabel} onPress={onClose} />
        <View className="flex-1">
          <Text variant="subtitle" tone="inverse" heading={2} aria-live="polite">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="inverseMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

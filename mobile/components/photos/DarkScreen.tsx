import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarTitle, type BarTitleProps } from '@/components/ui/BarTitle';
import { IconButton } from '@/components/ui/IconButton';
import { LIVE_ON_WEB, useAnnouncement } from '@/components/ui/useAnnouncement';

interface DarkScreenProps extends BarTitleProps {
  closeLabel: string;
  onClose: () => void;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The black, full-window frame of the camera and the viewer. */
export function DarkScreen({ title, subtitle, closeLabel, onClose, trailing, children }: DarkScreenProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <View
      className="flex-1 bg-black"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View aria-live={LIVE_ON_WEB} className="flex-row items-center gap-[8px] p-[8px]">
        <IconButton icon={X} tone="inverse" label={closeLabel} onPress={onClose} />
        <BarTitle title={title} subtitle={subtitle} />
        {trailing}
      </View>
      {children}
    </View>
  );
}

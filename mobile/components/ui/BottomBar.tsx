import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from './keyboard';
import { useReportedBarHeight } from './useBarClearance';

/** Its children form a row that wraps, so give each button `grow`. */
export function BottomBar({ children, className = '' }: { children: ReactNode; className?: string }) {
  const { bottom, left, right } = useSafeAreaInsets();
  const reportHeight = useReportedBarHeight();
  return (
    <AboveKeyboard>
      <View
        className="border-t border-line bg-surface"
        style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View
          onLayout={reportHeight}
          className={`w-full max-w-content flex-row flex-wrap justify-end gap-[8px] self-center p-[12px] ${className}`}
        >
          {children}
        </View>
      </View>
    </AboveKeyboard>
  );
}

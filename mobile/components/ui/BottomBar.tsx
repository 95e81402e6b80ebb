import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { widths } from '@/config/tokens';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { Box } from './elements';
import { AboveKeyboard } from './keyboard';
import { useReportedBarHeight } from './useBarClearance';

interface BottomBarProps {
  children: ReactNode;
  /** Lines the buttons up with content that has a rail beside it on tablets. */
  besideRail?: boolean;
  className?: string;
}

/** Its children form a row that wraps, so give each button `grow`. */
export function BottomBar({ children, besideRail, className = '' }: BottomBarProps) {
  const { bottom, left, right } = useSafeAreaInsets();
  const { isTablet } = useBreakpoint();
  const indent = besideRail && isTablet ? widths.rail : 0;
  const reportHeight = useReportedBarHeight();
  return (
    <AboveKeyboard>
      <Box
        className="border-t border-line bg-surface"
        style={{ paddingBottom: bottom, paddingLeft: left + indent, paddingRight: right }}
      >
        <View
          onLayout={reportHeight}
          className={`w-full max-w-content flex-row flex-wrap justify-end gap-[8px] self-center p-[12px] md:px-[16px] ${className}`}
        >
          {children}
        </View>
      </Box>
    </AboveKeyboard>
  );
}

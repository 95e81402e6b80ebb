import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarTitle, type BarTitleProps } from './BarTitle';
import { Box } from './elements';
import { IconButton } from './IconButton';

interface TopBarProps extends BarTitleProps {
  onBack?: () => void;
  right?: ReactNode;
}

export function TopBar({ title, subtitle, onBack, right }: TopBarProps) {
  const { top, left, right: rightInset } = useSafeAreaInsets();
  return (
    <Box className="bg-primary" style={{ paddingTop: top, paddingLeft: left, paddingRight: rightInset }}>
      <Box
        className={`min-h-[64px] flex-row flex-wrap content-center items-center justify-end gap-x-2 py-[8px] pr-[16px] ${onBack ? 'pl-[6px]' : 'pl-[16px]'}`}
      >
        <Box className="shrink grow basis-32 flex-row items-center gap-1">
          {onBack && <IconButton icon={ArrowLeft} label="Back" tone="inverse" onPress={onBack} />}
          <BarTitle title={title} subtitle={subtitle} />
        </Box>
        {right ? <Box className="max-w-full flex-row items-center gap-1">{right}</Box> : null}
      </Box>
    </Box>
  );
}

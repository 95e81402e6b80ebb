import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box, type BoxProps } from './elements';

const GROUNDS = { page: 'bg-page', tint: 'bg-tint', surface: 'bg-surface' };

interface ScreenProps {
  /** A `TopBar`, and any banner strips under it. */
  top?: ReactNode;
  /** A `BottomBar`. */
  bottom?: ReactNode;
  ground?: keyof typeof GROUNDS;
  children: ReactNode;
  testID?: string;
}

/** The bars run from edge to edge; the children fill the rest, clear of a landscape phone's notch. */
export function Screen({ top, bottom, ground = 'page', children, testID }: ScreenProps) {
  const { left, right } = useSafeAreaInsets();
  return (
    <Box className={`flex-1 ${GROUNDS[ground]}`} testID={testID}>
      {top}
      <Box className="flex-1" style={{ paddingLeft: left, paddingRight: right }}>
        {children}
      </Box>
      {bottom}
    </Box>
  );
}

/** A centred column of readable width, with the side gutters. */
export function Content({ className = '', ...rest }: BoxProps) {
  return <Box className={`w-full max-w-content self-center px-[16px] ${className}`} {...rest} />;
}

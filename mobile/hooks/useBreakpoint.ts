import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/config/tokens';

export function useBreakpoint(): { isTablet: boolean; isWide: boolean } {
  const { width } = useWindowDimensions();
  return { isTablet: width >= breakpoints.tablet, isWide: width >= breakpoints.wide };
}

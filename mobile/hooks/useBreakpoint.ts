import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/config/tokens';

export function useBreakpoint(): { isTablet: boolean } {
  const { width } = useWindowDimensions();
  return { isTablet: width >= breakpoints.tablet };
}

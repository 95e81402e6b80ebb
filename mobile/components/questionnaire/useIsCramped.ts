import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/components/ui/useTextScale';

const ROOMY_WIDTH = 240;

/** Whether text is so large for the screen that the bars would wrap and crowd out the questions. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < ROOMY_WIDTH;
}

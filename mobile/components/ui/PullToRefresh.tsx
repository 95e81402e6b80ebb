import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colours } from '@/config/tokens';

/** For a list's `refreshControl`. On Android and the web, the list hands it a style and itself as children. */
export function PullToRefresh(props: RefreshControlProps) {
  return <RefreshControl tintColor={colours.primary} colors={[colours.primary]} {...props} />;
}

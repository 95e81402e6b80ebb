import { useEffect } from 'react';

import { raiseTapShield } from '@/components/ui/TapShield';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Mark ready lies under Complete, and an answer under an audit's card. For a screen that stays in the stack. */
export function useScreenChangeShield(): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    const topScreen = () => navigation.getState().routes.at(-1)?.key;
    let showing = topScreen();
    return navigation.addListener('state', () => {
      if (topScreen() !== showing) raiseTapShield();
      showing = topScreen();
    });
  }, [navigation]);
}

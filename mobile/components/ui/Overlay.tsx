import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ContextType,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { Keyboard } from 'react-native';

import { AppLayer, DialogLayer, type DialogLayerProps } from './Layer';
import { raiseTapShield } from './TapShield';

type OverlayProps = Omit<DialogLayerProps, 'covered'>;
type Overlays = ReadonlyMap<string, OverlayProps & { navigation: ContextType<typeof NavigationContext> }>;

const SetOverlays = createContext<Dispatch<SetStateAction<Overlays>> | null>(null);

/** A browser's Back closes the top overlay, as Android's does. Of all the ways to leave, it alone comes from no screen. */
function useCloseOnBrowserBack(overlays: Overlays): void {
  useEffect(() => {
    const open = [...overlays.values()];
    const screen = open.find(({ navigation }) => navigation)?.navigation;
    return screen?.addListener('beforeRemove', (event) => {
      if (event.data.action.source !== undefined) return;
      event.preventDefault();
      open.at(-1)?.onClose();
    });
  }, [overlays]);
}

/**
 * Draws overlays over the app in the order they opened. They are plain views, not Modals, because iOS presents only
 * one Modal at a time and nothing else can show above it.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlays, setOverlays] = useState<Overlays>(new Map());
  useCloseOnBrowserBack(overlays);
  useLayoutEffect(raiseTapShield, [overlays.size]);
  return (
    <SetOverlays value={setOverlays}>
      <AppLayer covered={overlays.size > 0}>{children}</AppLayer>
      {Array.from(overlays, ([id, { navigation: _, ...overlay }], index) => (
        <DialogLayer key={id} covered={index < overlays.size - 1} {...overlay} />
      ))}
    </SetOverlays>
  );
}

/**
 * Covers the whole window while it is mounted and its screen is the one showing. The children are drawn by the host,
 * so they see the contexts above the host and their screen's navigation, but no provider in between.
 */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const setOverlays = use(SetOverlays);
  if (!setOverlays) throw new Error('An overlay needs a UiProvider above it.');
  const id = useId();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const showing = useSyncExternalStore(
    (notify) => {
      const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    () => navigation?.isFocused() ?? true,
  );

  useLayoutEffect(() => {
    if (!showing) return;
    Keyboard.dismiss();
    return () => setOverlays((all) => new Map(Array.from(all).filter(([key]) => key !== id)));
  }, [id, showing, setOverlays]);

  useLayoutEffect(() => {
    if (!showing) return;
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    setOverlays((all) => new Map(all).set(id, { label, onClose, navigation, children: content }));
  }, [id, showing, setOverlays, navigation, route, label, onClose, children]);

  return null;
}

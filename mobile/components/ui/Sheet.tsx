import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { KeyboardFreeArea, ShrinkingScrollView, useIsCrowdedByKeyboard } from './keyboard';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useReportedBarHeight } from './useBarClearance';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Small text after the title, such as "2 of 20". */
  titleDetail?: string;
  subtitle?: string;
  /** A row of buttons that wraps, so give each `grow`. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling and padding to the children, as a list needs. */
  fill?: boolean;
  children?: ReactNode;
}

export function Sheet({ visible, ...panel }: SheetProps) {
  if (!visible) return null;
  return (
    <Overlay label={panel.title} onClose={panel.onClose}>
      <Panel {...panel} />
    </Overlay>
  );
}

function Panel({ onClose, title, titleDetail, subtitle, footer, fill, children }: Omit<SheetProps, 'visible'>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const reportHeight = useReportedBarHeight();
  const isCrowded = useIsCrowdedByKeyboard();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: 120, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [opacity]);

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} className="flex-1 bg-black/50" />
      </Animated.View>
      <KeyboardFreeArea>
        <View
          pointerEvents="box-none"
          className="flex-1 items-center justify-end"
          style={{ paddingTop: top + (isCrowded ? 0 : 24), paddingLeft: left, paddingRight: right }}
        >
          <View
            className={`w-full max-w-sheet shrink rounded-t-3xl bg-surface ${fill ? 'grow' : ''}`}
            style={{ paddingBottom: bottom }}
          >
            <View className="flex-row items-start pb-2 pl-[20px] pr-[8px] pt-3">
              <View className="flex-1 gap-0.5 pt-2">
                <View className="flex-row flex-wrap items-baseline gap-x-2">
                  <Text variant="title" heading={2} numberOfLines={3} className="shrink">
                    {title}
                  </Text>
                  {titleDetail ? (
                    <Text variant="label" tone="muted">
                      {titleDetail}
                    </Text>
                  ) : null}
                </View>
                {subtitle && !isCrowded ? (
                  <Text variant="small" tone="muted" numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            {fill ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ShrinkingScrollView>
                <View className="gap-3 px-[20px] pb-4 pt-1">{children}</View>
              </ShrinkingScrollView>
            )}
            {footer && !isCrowded ? (
              <View onLayout={reportHeight} className="flex-row flex-wrap gap-2 px-[20px] pb-4 pt-2">
                {footer}
              </View>
            ) : null}
          </View>
        </View>
      </KeyboardFreeArea>
    </>
  );
}

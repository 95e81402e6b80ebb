import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type TouchEvent } from 'react';
import { View, type RefreshControlProps } from 'react-native';

import { shadows } from '@/config/tokens';

import { Icon } from './Icon';
import { Spinner } from './Spinner';

const TRIGGER_DISTANCE = 80;

/** react-native-web's RefreshControl draws nothing and never fires. */
export function PullToRefresh({ refreshing, onRefresh, children }: RefreshControlProps) {
  const startY = useRef<number>(undefined);
  const [pulled, setPulled] = useState(0);

  const start = (event: TouchEvent<HTMLElement>) => {
    const atTop = (event.currentTarget.firstElementChild?.scrollTop ?? 0) <= 0;
    startY.current = atTop && !refreshing ? event.touches[0]?.clientY : undefined;
  };
  const move = (event: TouchEvent) => {
    const y = event.touches[0]?.clientY;
    if (startY.current === undefined || y === undefined) return;
    setPulled(Math.min(1, Math.max(0, y - startY.current) / TRIGGER_DISTANCE));
  };
  const release = () => {
    if (pulled === 1) onRefresh?.();
    setPulled(0);
  };

  const shown = refreshing ? 1 : pulled;
  return (
    <div
      onTouchStart={start}
      onTouchMove={move}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
      className="relative flex min-h-0 flex-1 flex-col overflow-hidden"
    >
      {children}
      {shown > 0 && (
        <View
          className="pointer-events-none absolute self-center rounded-full bg-surface p-2.5"
          style={[
            shadows.floating,
            { top: shown * 56 - 40, opacity: shown, transform: [{ rotate: `${pulled * 180}deg` }] },
          ]}
        >
          {refreshing ? <Spinner label="Refreshing" /> : <Icon icon={ArrowDown} tone="primary" size={20} />}
        </View>
      )}
    </div>
  );
}

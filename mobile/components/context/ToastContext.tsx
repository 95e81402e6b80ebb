import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { AboveKeyboard } from '@/components/ui/keyboard';
import { raiseTapShield } from '@/components/ui/TapShield';
import { Text } from '@/components/ui/Text';
import { TONE_CLASSES } from '@/components/ui/toneClasses';
import { TONE_ICONS } from '@/components/ui/toneIcons';
import { LIVE_ON_WEB, useAnnouncement } from '@/components/ui/useAnnouncement';
import { useBarClearance } from '@/components/ui/useBarClearance';
import { shadows, type Tone } from '@/config/tokens';

export interface Toast {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
}

const BRIEF_MS = 4000;
const LONG_MS = 10_000;

const ShowToast = createContext<((toast: Toast | null) => void) | null>(null);

/** A stable function that shows a toast in place of any other. `null` takes the current one away. */
export function useToast() {
  const show = use(ShowToast);
  if (!show) throw new Error('useToast needs a UiProvider above it.');
  return show;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    const needsTime = toast.action || toast.tone === 'danger' || toast.tone === 'warning';
    const timer = setTimeout(() => setToast(null), needsTime ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const dismiss = () => {
    raiseTapShield();
    setToast(null);
  };

  return (
    <ShowToast value={setToast}>
      {children}
      <View aria-live={LIVE_ON_WEB} pointerEvents="box-none" className="absolute inset-x-0 bottom-0">
        <AboveKeyboard>{toast && <ToastCard {...toast} onDismiss={dismiss} />}</AboveKeyboard>
      </View>
    </ShowToast>
  );
}

function ToastCard({ message, tone = 'info', action, onDismiss }: Toast & { onDismiss: () => void }) {
  const { bottom, left, right } = useSafeAreaInsets();
  const clearance = useBarClearance();
  useAnnouncement(message);
  return (
    <View
      pointerEvents="box-none"
      className="items-center px-[12px]"
      style={{ paddingBottom: bottom + clearance, marginLeft: left, marginRight: right }}
    >
      <View
        role={tone === 'danger' ? 'alert' : 'status'}
        className={`w-full max-w-sheet flex-row items-center rounded-xl border-l-4 bg-surface py-1 pl-3 pr-1 ${TONE_CLASSES[tone].edge}`}
        style={shadows.floating}
      >
        <Icon icon={TONE_ICONS[tone]} tone={tone} size={20} />
        <View className="flex-1 flex-row flex-wrap items-center justify-end pl-2.5">
          <Text variant="label" className="shrink grow basis-32 py-2">
            {message}
          </Text>
          {action && (
            <Button
              compact
              variant="ghost"
              label={action.label}
              onPress={() => {
                onDismiss();
                return action.onPress();
              }}
            />
          )}
        </View>
        <IconButton icon={X} label="Dismiss" size={18} onPress={onDismiss} />
      </View>
    </View>
  );
}

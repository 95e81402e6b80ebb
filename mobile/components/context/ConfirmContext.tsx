import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { OverlayHost } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** A stable function that asks, and resolves to false however the question is dismissed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a UiProvider above it.');
  return confirm;
}

/** Holds the overlay host, since sheets must be able to ask and the question is itself a sheet. */
export function ConfirmProvider({ children }: PropsWithChildren) {
  const [asked, setAsked] = useState<Confirmation & { resolve: (confirmed: boolean) => void }>();

  const confirm = useCallback<Confirm>(
    (confirmation) =>
      new Promise((resolve) =>
        setAsked((earlier) => {
          // A double tap asks twice. Declining the first leaves one question and no caller waiting for ever.
          earlier?.resolve(false);
          return { ...confirmation, resolve };
        }),
      ),
    [],
  );

  const answer = (confirmed: boolean) => {
    asked?.resolve(confirmed);
    setAsked(undefined);
  };

  return (
    <ConfirmContext value={confirm}>
      <OverlayHost>
        {children}
        {asked && (
          <Sheet
            visible
            title={asked.title}
            onClose={() => answer(false)}
            footer={
              <>
                <Button
                  variant="secondary"
                  label={asked.cancelLabel ?? 'Cancel'}
                  onPress={() => answer(false)}
                  className="shrink grow"
                />
                <Button
                  variant={asked.destructive ? 'danger' : 'primary'}
                  label={asked.confirmLabel}
                  onPress={() => answer(true)}
                  className="shrink grow"
                />
              </>
            }
          >
            {asked.message ? (
              // Focusable, so that a keyboard can scroll a message that large text has made too long.
              <View tabIndex={0}>
                <Text tone="muted">{asked.message}</Text>
              </View>
            ) : null}
          </Sheet>
        )}
      </OverlayHost>
    </ConfirmContext>
  );
}

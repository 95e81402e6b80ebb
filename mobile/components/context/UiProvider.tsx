import type { PropsWithChildren } from 'react';

import { KeyboardProvider } from '@/components/ui/keyboard';
import { TapShield } from '@/components/ui/TapShield';
import { useRowTabOrder } from '@/components/ui/useRowTabOrder';

import { ConfirmProvider } from './ConfirmContext';
import { ToastProvider } from './ToastContext';

/** Goes inside the safe-area provider and every provider that a sheet reads, and around the navigator. */
export function UiProvider({ children }: PropsWithChildren) {
  useRowTabOrder();
  return (
    <KeyboardProvider>
      <TapShield>
        <ToastProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ToastProvider>
      </TapShield>
    </KeyboardProvider>
  );
}

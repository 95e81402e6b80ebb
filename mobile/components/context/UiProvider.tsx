import type { PropsWithChildren } from 'react';

import { KeyboardProvider } from '@/components/ui/keyboard';
import { TapShield } from '@/components/ui/TapShield';

import { ConfirmProvider } from './ConfirmContext';
import { ToastProvider } from './ToastContext';

/** Goes inside the safe-area provider and every provider that a sheet reads, and around the navigator. */
export function UiProvider({ children }: PropsWithChildren) {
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

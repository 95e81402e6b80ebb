import { useEffect, useRef, useState } from 'react';

import type { DialogLayerProps, LayerProps } from './Layer';

export function AppLayer({ covered, children }: LayerProps) {
  return (
    <div inert={covered} aria-hidden={covered || undefined} className="isolate flex min-h-0 flex-1 flex-col">
      {children}
    </div>
  );
}

export function DialogLayer({ covered, label, onClose, children }: DialogLayerProps) {
  const dialog = useRef<HTMLDivElement>(null);
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    if (!dialog.current?.contains(document.activeElement)) dialog.current?.focus();
    return () => {
      const focusIsFree = document.activeElement === document.body;
      if (focusIsFree && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [opener]);

  useEffect(() => {
    if (covered) return;
    const closeOnEscape = (event: KeyboardEvent) => {
      if (event.key === 'Escape' && !event.repeat && !event.isComposing) onClose();
    };
    // Captured, because a TextInput stops its keys from bubbling.
    document.addEventListener('keydown', closeOnEscape, true);
    return () => document.removeEventListener('keydown', closeOnEscape, true);
  }, [covered, onClose]);

  return (
    <div
      ref={dialog}
      role="dialog"
      aria-label={label}
      aria-hidden={covered || undefined}
      inert={covered}
      tabIndex={-1}
      className="absolute inset-0 isolate flex flex-col"
    >
      {children}
    </div>
  );
}

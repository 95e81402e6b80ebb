import { useFocusEffect } from '@react-navigation/native';
import { countOf } from '@site-audit/core';
import { useCallback } from 'react';

import { useToast } from '@/components/context/ToastContext';
import type { AuditEditor } from '@/services/editing/auditEditor';

const READING_MILLISECONDS = 1500;

/** Offers Undo when a change clears hidden answers, but only on this screen: on another the audit can be locked. */
export function useUndoToast(editor: AuditEditor): void {
  const toast = useToast();
  useFocusEffect(
    useCallback(() => {
      let offer: { message: string; shownAt: number } | undefined;
      const stop = editor.onClearing(({ count, undo }) => {
        const message = `${countOf(count, 'hidden answer')} cleared.`;
        offer = { message, shownAt: Date.now() };
        toast({ message, action: undo && { label: 'Undo', onPress: () => offer && undo() } });
      });
      return () => {
        editor.finishTyping();
        stop();
        // Leaving a field by leaving the screen clears answers too, and the auditor must still be told.
        if (offer) toast(Date.now() - offer.shownAt < READING_MILLISECONDS ? { message: offer.message } : null);
        offer = undefined;
      };
    }, [editor, toast]),
  );
}

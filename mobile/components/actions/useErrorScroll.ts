import type { ActionFields } from '@site-audit/core';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { View } from 'react-native';

import type { FormScrollView } from '@/components/ui/keyboard';

const IN_ORDER = ['title', 'description', 'dueDate', 'assigneeId'] as const;
const ROOM_ABOVE = 12;

type FieldName = (typeof IN_ORDER)[number];

/** `content` is the scroller's only child, and `anchorOf` gives the props for a view around a field. */
export function useErrorScroll() {
  const scroller = useRef<ComponentRef<typeof FormScrollView>>(null);
  const content = useRef<View>(null);
  const [anchors] = useState(() => new Map<FieldName, View | null>());
  // An object, so that the same error scrolls again on the next Save.
  const [target, setTarget] = useState<{ name?: FieldName }>({});

  // In an effect, so that the messages have taken their room.
  useEffect(() => {
    if (!target.name || !content.current) return;
    anchors.get(target.name)?.measureLayout(content.current, (_left, top) => {
      scroller.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE) });
    });
  }, [anchors, target]);

  return {
    scroller,
    content,
    anchorOf: (name: FieldName) => ({ collapsable: false, ref: (view: View | null) => void anchors.set(name, view) }),
    revealFirst: (errors: FieldErrors<ActionFields>) => setTarget({ name: IN_ORDER.find((name) => errors[name]) }),
  };
}

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { isEditable } from '@site-audit/core';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { NO_POSITION_KEEPING, useDrawDistance } from '@/components/ui/listOptions';
import { Content } from '@/components/ui/Screen';
import type { AuditEditor } from '@/services/editing/auditEditor';
import { outlineAudit, type OutlinedSection } from '@/services/report/outline';
import type { AuditAttachments } from '@/services/store/attachments';
import type { LocalAudit } from '@/services/store/auditQueries';

import { ReviewFilters } from './ReviewFilters';
import { ReviewRowView } from './ReviewRowView';
import { FILTERS, reviewRows, sectionKey, type ReviewFilter, type ReviewRow } from './reviewRows';
import { ReviewSummary } from './ReviewSummary';

const FOOT = { paddingBottom: 24 };

interface ReviewListProps {
  audit: LocalAudit;
  editor: AuditEditor;
  attachments: AuditAttachments;
}

export function ReviewList({ audit, editor, attachments }: ReviewListProps) {
  const list = useRef<FlashListRef<ReviewRow>>(null);
  const drawDistance = useDrawDistance();
  // The state is new after each edit, and so renews what is read from the sheet.
  const state = useStore(editor.state);
  const [chosen, choose] = useState<ReviewFilter>('all');
  // The last photo or action may be deleted from under its filter.
  const filter = FILTERS[chosen](attachments) ? chosen : 'all';
  const rows = reviewRows(outlineAudit(editor.sheet, state, attachments), filter);
  const { id: auditId, status } = audit;

  // What Mark ready leads to is said at the top, and the auditor has often read down to the end.
  const locked = !isEditable(status);
  useEffect(() => {
    if (locked) list.current?.scrollToTop();
  }, [locked]);

  const showSection = (section: OutlinedSection) => {
    const key = sectionKey(section);
    void list.current?.scrollToIndex({ index: rows.findIndex((row) => row.key === key) });
  };

  return (
    <FlashList
      ref={list}
      testID="review-list"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => (
        <Content>
          <ReviewRowView row={item} auditId={auditId} status={status} onShowSection={showSection} />
        </Content>
      )}
      ListHeaderComponent={
        <>
          <ReviewSummary audit={audit} tally={state.tally} attachments={attachments} />
          <ReviewFilters attachments={attachments} filter={filter} onChoose={choose} />
        </>
      }
      drawDistance={drawDistance}
      contentContainerStyle={FOOT}
      maintainVisibleContentPosition={NO_POSITION_KEEPING}
    />
  );
}

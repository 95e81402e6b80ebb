import { FlashList } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useLayoutEffect, useMemo, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { FormScrollView } from '@/components/ui/keyboard';
import { useDrawDistance } from '@/components/ui/listOptions';
import { Content } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { attachmentsOf, type AuditAttachments } from '@/services/store/attachments';

import { QuestionCard } from './QuestionCard';
import { useFollowingState, useQuestionnaire } from './QuestionnaireContext';
import { isQuestion, rowKey, rowType, toRows, type Row } from './rows';

// A phone's screenful, so that the list measures its first rows in one pass.
const FIRST_BATCH = { initialDrawBatchSize: 4 };
// Lets the last card's buttons scroll clear of a toast.
const CONTENT_STYLE = { paddingBottom: 72 };

export function QuestionList({ attachments }: { attachments: AuditAttachments | undefined }) {
  const { editor, guide } = useQuestionnaire();
  const visibleItems = useFollowingState((state) => state.visibleItems);
  const drawDistance = useDrawDistance();
  const rows = useMemo(() => toRows(editor.sheet.checklist, visibleItems), [editor, visibleItems]);
  const [start] = useState(() => {
    const { place } = guide.state.getState();
    return place && place !== visibleItems[0] ? { item: place, index: rows.indexOf(place) } : undefined;
  });

  useLayoutEffect(() => guide.followRows(rows), [rows, guide]);

  if (rows.length === 0) {
    return <EmptyState icon={ListChecks} message="This checklist has no questions. Tap Complete to review it." />;
  }
  return (
    <FlashList
      ref={(list) => guide.attach(list)}
      testID="questions"
      data={rows}
      keyExtractor={rowKey}
      getItemType={rowType}
      renderItem={({ item }) => <ListRow row={item} attachments={attachments} />}
      renderScrollComponent={FormScrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      drawDistance={drawDistance}
      overrideProps={FIRST_BATCH}
      initialScrollIndex={start?.index}
      onLoad={() => start && guide.jumpTo(start.item, start.item, false)}
      onCommitLayoutEffect={guide.holdTarget}
      onScrollBeginDrag={guide.endJump}
      // Without it, a browser's list hears of a scroll only when that ends.
      scrollEventThrottle={1}
      onScroll={guide.followScroll}
    />
  );
}

function ListRow({ row, attachments }: { row: Row; attachments: AuditAttachments | undefined }) {
  return (
    <Content className="pt-3">
      {isQuestion(row) ? (
        <QuestionCard item={row} attachments={attachmentsOf(attachments, row.question.id)} />
      ) : (
        <SectionHeading title={row.title} className="pt-1" />
      )}
    </Content>
  );
}

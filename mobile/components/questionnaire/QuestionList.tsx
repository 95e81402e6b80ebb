import { FlashList } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useLayoutEffect, useRef, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { FormScrollView } from '@/components/ui/keyboard';
import { Content } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { attachmentsOf, type AuditAttachments } from '@/services/store/attachments';

import { QuestionCard } from './QuestionCard';
import { useEditorState, useQuestionnaire } from './QuestionnaireContext';
import { isQuestion, rowKey, rowType, toRows, type Row } from './rows';

const DRAW_DISTANCE = 250;
// Lets the last card's buttons scroll clear of a toast.
const CONTENT_STYLE = { paddingBottom: 72 };

export function QuestionList({ attachments }: { attachments: AuditAttachments | undefined }) {
  const { editor, guide } = useQuestionnaire();
  const visibleItems = useEditorState((state) => state.visibleItems);
  const rows = toRows(editor.sheet.checklist, visibleItems);
  const [start] = useState(() => {
    const { place } = guide.state.getState();
    return place && place !== visibleItems[0] ? { item: place, index: rows.indexOf(place) } : undefined;
  });

  // Typing can show or hide questions above the field, which would carry it off the screen and out of the list.
  const previousRows = useRef(rows);
  useLayoutEffect(() => {
    const { place } = guide.state.getState();
    const hasMoved = place && editor.isTyping(place) && rows.indexOf(place) !== previousRows.current.indexOf(place);
    previousRows.current = rows;
    if (hasMoved) guide.jumpTo(place, place, true);
  }, [rows, editor, guide]);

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
      drawDistance={DRAW_DISTANCE}
      initialScrollIndex={start?.index}
      onLoad={() => start && guide.jumpTo(start.item, start.item, false)}
      onCommitLayoutEffect={guide.holdTarget}
      onScrollBeginDrag={guide.endJump}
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

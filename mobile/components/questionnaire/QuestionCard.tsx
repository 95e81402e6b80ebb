import {
  completionProblem,
  entryProblem,
  hasOptions,
  isTyped,
  type AnswerValue,
  type ChecklistItem,
} from '@site-audit/core';
import { useLayoutEffect, useRef } from 'react';
import { type View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { Box } from '@/components/ui/elements';
import { RequiredMark } from '@/components/ui/Field';
import { ClearButton } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { signalSelection } from '@/services/device/haptics';
import type { Attachments } from '@/services/store/attachments';

import type { AnswerProps } from './answerProps';
import { DateTimeAnswer } from './DateTimeAnswer';
import { Evidence } from './Evidence';
import { ListAnswer, showsTiles, TileAnswer } from './OptionAnswer';
import { useEditorState, useQuestionnaire } from './QuestionnaireContext';
import { releaseFocus } from './releaseFocus';
import { answerTone } from './answerTone';
import { TypedAnswer } from './TypedAnswer';

export function QuestionCard({ item, attachments }: { item: ChecklistItem; attachments: Attachments }) {
  const { editor, guide } = useQuestionnaire();
  const { question } = item;
  const entry = useEditorState(() => editor.sheet.entry(item));
  const blocking = useEditorState(() => editor.isBlocking(item));
  const marked = useStore(guide.state, (state) => state.marked === item);
  const error = (blocking ? completionProblem : entryProblem)(question, entry) ?? undefined;

  const card = useRef<View>(null);
  useLayoutEffect(() => releaseFocus(card.current), [item]);

  const choose = (value: AnswerValue) => {
    guide.visit(item);
    if (value === editor.sheet.entry(item).value) return;
    editor.choose(item, { value });
    signalSelection();
  };

  return (
    <Card
      ref={card}
      testID={`question-${question.id}`}
      edge={answerTone(question, entry.value)}
      className="relative gap-3"
    >
      <Box className="flex-row items-start gap-3">
        <Box className="min-h-8 min-w-8 items-center justify-center rounded-lg bg-primary px-1.5">
          <Text variant="label" weight="bold" tone="inverse">
            {item.number}
          </Text>
        </Box>
        <Text variant="subtitle" heading={3} className="flex-1 pt-1">
          {question.label}
          {question.mandatory && <RequiredMark />}
        </Text>
        {question.type === 'radio' && showsTiles(question) && !question.mandatory && (
          // Its room is kept, so that answering doesn't move the tiles under the thumb.
          <Box className="-m-[6px] h-[44px] w-[44px]">
            {entry.value !== null && <ClearButton label={question.label} onPress={() => choose(null)} />}
          </Box>
        )}
      </Box>
      <Answer item={item} entry={entry} error={error} onChoose={choose} />
      <Evidence item={item} attachments={attachments} />
      {marked && (
        <Box className="pointer-events-none absolute -inset-y-px -left-1 -right-px rounded-2xl border-2 border-primary" />
      )}
    </Card>
  );
}

/** Tiles hold no state, so a recycled row reuses them. Every other control is made anew for its question. */
function Answer(props: AnswerProps) {
  const { question } = props.item;
  if (showsTiles(question)) return <TileAnswer {...props} />;
  if (hasOptions(question)) return <ListAnswer key={question.id} {...props} />;
  if (isTyped(question)) return <TypedAnswer key={question.id} {...props} />;
  return <DateTimeAnswer key={question.id} {...props} />;
}

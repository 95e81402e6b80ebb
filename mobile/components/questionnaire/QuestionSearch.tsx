import { cutToLength, describeAnswer } from '@site-audit/core';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { PickerItem } from '@/components/ui/PickerList';
import { PickerSheet } from '@/components/ui/PickerSheet';
import type { AuditEditor } from '@/services/editing/auditEditor';

import { useQuestionnaire } from './QuestionnaireContext';

const ANSWER_PREVIEW_LENGTH = 200;

function searchable({ sheet }: AuditEditor): PickerItem[] {
  return sheet.visibleItems().map((item) => {
    const { question, number, sectionIndex } = item;
    const answer = cutToLength(describeAnswer(question, sheet.entry(item).value), ANSWER_PREVIEW_LENGTH);
    const detail = [sheet.checklist.sections[sectionIndex]?.title, answer].filter(Boolean).join(' · ');
    return { key: question.id, label: `${number}. ${question.label}`, detail };
  });
}

/** Finds a question by its number, its words, its section or its answer. */
export function QuestionSearch() {
  const { editor, guide } = useQuestionnaire();
  const [items, setItems] = useState<PickerItem[]>();
  const close = () => setItems(undefined);

  const show = (questionId: string) => {
    close();
    const item = editor.sheet.checklist.byId.get(questionId);
    if (item) guide.showQuestion(item);
  };

  return (
    <>
      <IconButton icon={Search} label="Find a question" tone="inverse" onPress={() => setItems(searchable(editor))} />
      {items && (
        <PickerSheet
          visible
          title="Find a question"
          searchLabel="Search questions"
          items={items}
          onSelect={show}
          onClose={close}
        />
      )}
    </>
  );
}

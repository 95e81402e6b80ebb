import type { ChecklistItem, Question } from '@site-audit/core';
import { createContext, use, useDeferredValue } from 'react';
import { useStore } from 'zustand';

import type { AuditEditor, EditorState } from '@/services/editing/auditEditor';

import type { ListGuide } from './listGuide';

/** Never changes while the screen is open. Each part subscribes to the little that it shows. */
export interface QuestionnaireParts {
  editor: AuditEditor;
  guide: ListGuide;
  openPhotos: (question: Question) => void;
  addAction: (item: ChecklistItem) => void;
}

export const QuestionnaireContext = createContext<QuestionnaireParts | null>(null);

export function useQuestionnaire(): QuestionnaireParts {
  const parts = use(QuestionnaireContext);
  if (!parts) throw new Error('useQuestionnaire needs a Questionnaire above it.');
  return parts;
}

export function useEditorState<Part>(select: (state: EditorState) => Part): Part {
  return useStore(useQuestionnaire().editor.state, select);
}

/** For what follows from an answer, such as a score or a revealed question: the answer itself is drawn first. */
export function useFollowingState<Part>(select: (state: EditorState) => Part): Part {
  return useDeferredValue(useEditorState(select));
}

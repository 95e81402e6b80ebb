import type { Question } from '@site-audit/core';
import { useEffect, useState } from 'react';

import { PhotoSheet } from '@/components/photos/PhotoSheet';
import { StorageWarning } from '@/components/photos/StorageWarning';
import { Box } from '@/components/ui/elements';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import type { StackRoutes } from '@/hooks/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { AuditEditor } from '@/services/editing/auditEditor';
import type { OpenAudit } from '@/services/editing/openAudits';
import type { AuditAttachments } from '@/services/store/attachments';

import { CompleteBar } from './CompleteBar';
import { ListGuide } from './listGuide';
import { Progress } from './Progress';
import { QuestionList } from './QuestionList';
import { QuestionnaireContext, type QuestionnaireParts } from './QuestionnaireContext';
import { QuestionSearch } from './QuestionSearch';
import { SaveFailure, SaveIndicator } from './SaveIndicator';
import { SectionTabs } from './SectionTabs';
import { useIsCramped } from './useIsCramped';
import { useRememberedPlace } from './useRememberedPlace';
import { useUndoToast } from './useUndoToast';

interface QuestionnaireProps extends OpenAudit {
  attachments: AuditAttachments | undefined;
  /** A new object for each request, so that asking for the same question again jumps again. */
  request: StackRoutes['Questionnaire'];
}

/** The question itself or, if it is hidden, the next that shows. */
function nearestShown({ sheet, state }: AuditEditor, questionId: string | null | undefined) {
  const { visibleItems } = state.getState();
  const number = (questionId && sheet.checklist.byId.get(questionId)?.number) || 0;
  return visibleItems.find((item) => item.number >= number) ?? visibleItems.at(-1);
}

export function Questionnaire({ audit, editor, attachments, request }: QuestionnaireProps) {
  const navigation = useAppNavigation();
  const { isTablet } = useBreakpoint();
  const isCramped = useIsCramped();
  const [photosOf, setPhotosOf] = useState<Question | null>(null);
  const [parts] = useState<QuestionnaireParts>(() => ({
    editor,
    guide: new ListGuide(editor, nearestShown(editor, request.questionId ?? audit.lastQuestionId)),
    openPhotos: setPhotosOf,
    addAction: ({ question }) => navigation.navigate('ActionForm', { auditId: audit.id, questionId: question.id }),
  }));
  const { guide } = parts;
  useUndoToast(editor);
  useRememberedPlace(audit.id, guide);

  useEffect(() => {
    const item = request.questionId ? nearestShown(editor, request.questionId) : undefined;
    if (item) guide.showQuestion(item);
  }, [request, editor, guide]);

  const top = (
    <>
      <TopBar
        title={audit.subjectName}
        subtitle={isCramped ? undefined : `${audit.templateName} · v${audit.templateVersion}`}
        onBack={() => navigation.goBack()}
        right={
          <>
            <QuestionSearch />
            <SaveIndicator auditId={audit.id} />
          </>
        }
      />
      <SaveFailure auditId={audit.id} />
      <StorageWarning />
    </>
  );

  return (
    <QuestionnaireContext value={parts}>
      <Screen ground="tint" top={top} bottom={<CompleteBar />}>
        <Box className="flex-1 flex-row">
          {isTablet && <SectionTabs rail />}
          <Box className="flex-1">
            <Box className="border-b border-line bg-surface">
              <Progress />
              {!isTablet && !isCramped && <SectionTabs />}
            </Box>
            <QuestionList attachments={attachments} />
          </Box>
        </Box>
      </Screen>
      <PhotoSheet auditId={audit.id} question={photosOf} onClose={() => setPhotosOf(null)} />
    </QuestionnaireContext>
  );
}

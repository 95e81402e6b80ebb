import { formatPoints, isEditable, type AuditStatus, type ChecklistItem } from '@site-audit/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Box, Touchable } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { scoreTone } from '@/config/scoreTone';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { OutlinedAnswer } from '@/services/report/outline';

export function QuestionLine({ item, children }: { item: ChecklistItem; children?: ReactNode }) {
  return (
    <Box className="shrink grow flex-row items-start gap-[10px] px-[16px] py-3">
      <Text variant="label" weight="semibold" tone="primary" className="min-w-5">
        {item.number}
      </Text>
      <Box className="flex-1 gap-1">
        <Text variant="small" tone="muted">
          {item.question.label}
        </Text>
        {children}
      </Box>
    </Box>
  );
}

interface AnswerLineProps {
  answer: OutlinedAnswer;
  auditId: string;
  status: AuditStatus;
}

/** While the audit is editable, it leads back to its question. */
export function AnswerLine({ answer: { item, text, score }, auditId, status }: AnswerLineProps) {
  const navigation = useAppNavigation();
  const line = (
    <QuestionLine item={item}>
      <Box className="flex-row items-start gap-2">
        <Text weight={text ? 'medium' : 'regular'} tone={text ? 'default' : 'faint'} className="flex-1">
          {text || 'Not answered'}
        </Text>
        {score && <Badge label={formatPoints(score)} tone={scoreTone(score)} />}
      </Box>
    </QuestionLine>
  );
  if (!isEditable(status)) return line;
  return (
    <Touchable
      role="button"
      onPress={() => navigation.popTo('Questionnaire', { auditId, questionId: item.question.id })}
      className="flex-row items-center active:bg-tint"
    >
      {line}
      <Box className="-ml-[8px] pr-[8px]">
        <Icon icon={ChevronRight} tone="faint" />
      </Box>
    </Touchable>
  );
}

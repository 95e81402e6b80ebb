import { formatCount, formatScore, isDeletable, type AuditStatus } from '@site-audit/core';

import { ActionList } from '@/components/actions/ActionList';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { Box, Touchable } from '@/components/ui/elements';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { isEmpty, type OutlinedSection } from '@/services/report/outline';
import type { Attachments } from '@/services/store/attachments';

import { AnswerLine, QuestionLine } from './AnswerLine';
import type { ReviewRow } from './reviewRows';

interface OfAudit {
  auditId: string;
  status: AuditStatus;
}

interface ReviewRowViewProps extends OfAudit {
  row: ReviewRow;
  onShowSection: (section: OutlinedSection) => void;
}

/** Rows of one group join up into one card. */
export function ReviewRowView({ row, onShowSection, ...audit }: ReviewRowViewProps) {
  if (row.kind === 'heading') {
    return (
      <Box className="gap-1 pb-2 pt-5">
        <SectionHeading title={row.title} />
        {row.note ? (
          <Text variant="small" tone="muted">
            {row.note}
          </Text>
        ) : null}
      </Box>
    );
  }
  return (
    <Box
      testID={row.key}
      // Neighbours both draw the line between them, since the list may let one cover the other's last pixel.
      className={`-mt-px overflow-hidden border border-line bg-surface ${row.first ? 'rounded-t-2xl' : ''} ${row.last ? 'rounded-b-2xl' : ''}`}
    >
      {row.kind === 'sectionScore' && <SectionScore section={row.section} onPress={() => onShowSection(row.section)} />}
      {row.kind === 'answer' && (
        <>
          <AnswerLine answer={row.answer} {...audit} />
          <Evidence attachments={row.answer.attachments} {...audit} />
        </>
      )}
      {row.kind === 'apart' && (
        <>
          {row.item ? <QuestionLine item={row.item} /> : <Box className="h-3" />}
          <Evidence attachments={row.attachments} {...audit} />
        </>
      )}
    </Box>
  );
}

function SectionScore({ section: { title, tally }, onPress }: { section: OutlinedSection; onPress: () => void }) {
  const answered = `${formatCount(tally.answered)} of ${formatCount(tally.visible)} answered`;
  const isScored = tally.maxScore > 0;
  return (
    <Touchable
      role="button"
      aria-label={`${title}, ${answered}, ${isScored ? formatScore(tally) : 'not scored'}`}
      onPress={onPress}
      className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 px-[16px] py-3 active:bg-tint"
    >
      <Box className="shrink grow basis-32">
        <Text variant="label" weight="semibold">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {answered}
        </Text>
      </Box>
      <Box className="min-w-28 items-end gap-1.5" aria-hidden>
        <Text variant="label" weight="semibold" tone={isScored ? 'primary' : 'muted'}>
          {formatScore(tally)}
        </Text>
        {isScored && <ProgressBar label={title} value={tally.score} max={tally.maxScore} className="w-28" />}
      </Box>
    </Touchable>
  );
}

function Evidence({ attachments, status }: OfAudit & { attachments: Attachments }) {
  if (isEmpty(attachments)) return null;
  const { photos, actions, drafts } = attachments;
  return (
    <Box className="gap-3 px-[16px] pb-3">
      <PhotoGallery photos={photos} deletable={isDeletable(status)} />
      <ActionList detailed actions={actions} drafts={drafts} status={status} />
    </Box>
  );
}

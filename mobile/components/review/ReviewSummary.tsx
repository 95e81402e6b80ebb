import { countOf, formatCount, formatScore, isEditable, SUBJECT_TYPE_LABELS, type Tally } from '@site-audit/core';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import { useStore } from 'zustand';

import { DueBadge } from '@/components/audits/DueBadge';
import { StatusBadge } from '@/components/audits/StatusBadge';
import { AuditSyncNotice } from '@/components/sync/AuditSyncNotice';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Box } from '@/components/ui/elements';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Content } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSaveState } from '@/hooks/useSaveState';
import { useWorkspace } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import type { Attachments } from '@/services/store/attachments';
import type { LocalAudit } from '@/services/store/auditQueries';

const NOT_SAVED = 'Some changes are not on this device’s storage yet. Free some space, and they will be saved.';

interface ReviewSummaryProps {
  audit: LocalAudit;
  tally: Tally;
  attachments: Attachments;
}

export function ReviewSummary({ audit, tally, attachments }: ReviewSummaryProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { photos } = useWorkspace();
  const incoming = useStore(photos.state, (state) => state.incoming.filter((each) => each.auditId === audit.id).length);
  const saveState = useSaveState(audit.id);
  const kind = [SUBJECT_TYPE_LABELS[audit.subjectType], audit.subjectReference].filter(Boolean).join(' · ');
  const counts = [
    `${formatCount(tally.answered)} of ${formatCount(tally.visible)} answered`,
    countOf(attachments.photos.length, 'photo'),
    ...(incoming > 0 ? [`${formatCount(incoming)} more not saved yet`] : []),
    countOf(attachments.actions.length, 'action'),
    ...(attachments.drafts.length > 0 ? [countOf(attachments.drafts.length, 'draft')] : []),
  ];
  // A line never ends on a number whose noun is on the next.
  const countsLine = counts.map((count) => count.replace(' ', '\u00a0')).join(' · ');
  return (
    <Content className="gap-3 pt-4">
      {saveState === 'failed' && <Banner tone="danger" title="Not saved" message={NOT_SAVED} />}
      <AuditSyncNotice audit={audit} />
      <Card className="gap-3">
        <Box className="flex-row flex-wrap gap-2">
          <StatusBadge status={audit.status} />
          {audit.status === 'synced' && <Badge label="Read-only" icon={Lock} />}
          {audit.origin === 'withdrawn' && <Badge label="No longer assigned" tone="warning" />}
          <Box className="ml-auto max-w-full">
            <DueBadge audit={audit} today={today} />
          </Box>
        </Box>
        <Box className="gap-0.5">
          <Text variant="title" heading={2}>
            {audit.subjectName}
          </Text>
          <Text variant="small" tone="muted">
            {kind}
          </Text>
          <Text variant="small" tone="muted">{`${audit.templateName} · v${audit.templateVersion}`}</Text>
        </Box>
        <Box className="gap-2 rounded-xl bg-tint p-3">
          <Box className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="label" tone="muted">
              Score
            </Text>
            <Text variant="display" tone="primary" testID="score" className="shrink">
              {formatScore(tally)}
            </Text>
          </Box>
          {tally.maxScore > 0 && <ProgressBar label="Score" value={tally.score} max={tally.maxScore} />}
          <Text variant="small" tone="muted">
            {countsLine}
          </Text>
        </Box>
        {isEditable(audit.status) && (
          <Button
            compact
            variant="secondary"
            label="Add action"
            icon={Flag}
            onPress={() => navigation.navigate('ActionForm', { auditId: audit.id })}
            className="md:self-start"
          />
        )}
      </Card>
    </Content>
  );
}

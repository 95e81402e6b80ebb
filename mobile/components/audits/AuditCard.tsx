import { countOf, formatScore, isDeletable, isEditable, SUBJECT_TYPE_LABELS } from '@site-audit/core';
import Trash from 'lucide-react-native/icons/trash';

import { Card } from '@/components/ui/Card';
import { Box } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/config/tokens';
import type { LocalAudit } from '@/services/store/auditQueries';

import { DueBadge } from './DueBadge';
import { StatusBadge } from './StatusBadge';
import { STATUS_LABELS } from './wording';

interface AuditCardProps {
  audit: LocalAudit;
  today: string;
  waitingForWifi: boolean;
  onOpen(audit: LocalAudit): void;
  onDelete(audit: LocalAudit): Promise<unknown>;
}

function notesOn(audit: LocalAudit, waitingForWifi: boolean): [Tone, string][] {
  const { status, refusedActions, failedEmails } = audit;
  const waitingActions = audit.unsentActions - refusedActions;
  const notes: [Tone, string | false | null][] = [
    ['danger', audit.problem],
    ['danger', status === 'failed' && audit.syncError],
    ['neutral', audit.replacedBy && 'Copied to a new report'],
    ['warning', waitingForWifi && 'Waiting for Wi-Fi'],
    [
      'warning',
      audit.origin === 'withdrawn' && status !== 'synced' && 'No longer assigned to you. It can still be sent.',
    ],
    ['warning', audit.outranked && 'Another submission of this audit stands'],
    ['warning', status === 'synced' && waitingActions > 0 && `${countOf(waitingActions, 'action')} not sent yet`],
    ['danger', refusedActions > 0 && `The server refused ${countOf(refusedActions, 'action')}`],
    ['danger', failedEmails > 0 && `${countOf(failedEmails, 'assignment e-mail')} failed`],
  ];
  return notes.filter((note): note is [Tone, string] => Boolean(note[1]));
}

export function AuditCard({ audit, today, waitingForWifi, onOpen, onDelete }: AuditCardProps) {
  const { status, answered, visible } = audit;
  const deletable = isDeletable(status);
  return (
    <Box className="relative">
      <Card testID={`audit-${audit.id}`} onPress={() => onOpen(audit)} className="gap-2.5">
        <Box className="flex-row flex-wrap justify-between gap-2">
          <StatusBadge status={status} />
          <DueBadge audit={audit} today={today} />
        </Box>
        <Box className={`gap-2 ${deletable ? 'pr-10' : ''}`}>
          <Box className="gap-0.5">
            <Text variant="subtitle" weight="bold">
              {audit.subjectName}
            </Text>
            <Text
              variant="small"
              tone="muted"
            >{`${SUBJECT_TYPE_LABELS[audit.subjectType]} · ${audit.templateName}`}</Text>
          </Box>
          {status === 'in_progress' && visible > 0 && (
            <Box className="flex-row items-center gap-2.5">
              <ProgressBar value={answered} max={visible} label="Questions answered" className="flex-1" />
              <Text variant="caption" tone="muted">{`${answered} of ${visible}`}</Text>
            </Box>
          )}
          {!isEditable(status) && audit.maxScore > 0 && (
            <Text variant="label" weight="semibold" tone="primary">{`Score ${formatScore(audit)}`}</Text>
          )}
          {notesOn(audit, waitingForWifi).map(([tone, note]) => (
            <Text key={note} variant="label" tone={tone}>
              {note}
            </Text>
          ))}
        </Box>
      </Card>
      {deletable && (
        <Box className="absolute bottom-1.5 right-1.5">
          <IconButton
            icon={Trash}
            size={18}
            // One subject can have several audits.
            label={`Delete audit of ${audit.subjectName}, ${audit.templateName}, ${STATUS_LABELS[status]}`}
            onPress={() => onDelete(audit)}
          />
        </Box>
      )}
    </Box>
  );
}

import { Text } from '@/components/ui/Text';
import type { QueuedAudit } from '@/services/store/queuedAudits';
import type { Wait } from '@/services/sync/waiting';

import { failureOf, nextStepOf } from './wording';

/** Why a locked audit hasn't gone, and what happens next. */
export function Standing({ queued, wait }: { queued: QueuedAudit; wait: Wait }) {
  const failure = failureOf(queued);
  return (
    <Text role="status" variant="small" tone="muted">
      {failure && <Text variant="label" tone="danger">{`${failure} `}</Text>}
      {nextStepOf(queued, wait)}
    </Text>
  );
}

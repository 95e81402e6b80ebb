import { countOf, isEditable } from '@site-audit/core';

import { describeMoment } from '@/components/audits/wording';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { useWorkspace } from '@/hooks/useSession';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useWait } from '@/hooks/useWait';
import type { LocalAudit } from '@/services/store/auditQueries';
import { listQueue } from '@/services/store/queue';

import { Remedies } from './Remedies';
import { Standing } from './Standing';
import { failureOf } from './wording';

function StillQueued({ audit }: { audit: LocalAudit }) {
  const waitOf = useWait();
  const { data: items } = useStoreQuery(['queue', audit.id], (scope) => listQueue(scope, audit.id));
  if (!items?.length) return null;
  const queued = { audit, items };
  const wait = waitOf(queued);
  if (!wait) return <Banner message={`Sending: ${countOf(items.length, 'item')} to go.`} />;
  return (
    <Card edge={failureOf(queued) ? 'danger' : 'warning'} className="gap-2">
      <Standing queued={queued} wait={wait} />
      <Remedies queued={queued} wait={wait} />
    </Card>
  );
}

/** Where a locked audit stands with the server. */
export function AuditSyncNotice({ audit }: { audit: LocalAudit }) {
  const { clock } = useWorkspace().device;
  if (isEditable(audit.status)) return null;
  if (audit.replacedBy) {
    return (
      <Banner tone="neutral" title="Copied to a new report" message={`This one won’t be sent. ${audit.syncError}`} />
    );
  }
  return (
    <>
      {audit.syncedAt && (
        <Banner
          tone="success"
          message={`Synced ${describeMoment(audit.syncedAt, clock.now())}. It is now read-only.`}
        />
      )}
      {audit.outranked && (
        <Banner
          tone="warning"
          message="Another submission of this audit stands. The server has kept yours beside it."
        />
      )}
      <StillQueued audit={audit} />
    </>
  );
}

import { isEditable } from '@site-audit/core';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { useCommand } from '@/components/context/useCommand';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { reopen } from '@/services/editing/auditCommands';
import type { LocalAudit } from '@/services/store/auditQueries';

import { UnfinishedSheet } from './UnfinishedSheet';
import { useMarkReady } from './useMarkReady';

const WIDTH = 'grow md:min-w-48 md:grow-0';

export function ReviewBar({ audit: { id: auditId, status } }: { audit: LocalAudit }) {
  const navigation = useAppNavigation();
  const run = useCommand();
  const { mark, busy, unfinished, dismiss } = useMarkReady(auditId);
  const editable = isEditable(status);
  const edit = async () => {
    if (await run((workspace) => reopen(workspace, auditId))) navigation.popTo('Questionnaire', { auditId });
  };

  // Preview PDF takes the place of Mark ready, so that a second tap there doesn't reopen the report.
  return (
    <BottomBar>
      {status === 'ready' && (
        <Button variant="secondary" label="Reopen" icon={LockOpen} onPress={edit} className={WIDTH} />
      )}
      <Button
        variant={editable ? 'secondary' : 'primary'}
        label="Preview PDF"
        icon={FileText}
        onPress={() => navigation.navigate('PdfPreview', { auditId })}
        className={WIDTH}
      />
      {editable && <Button label="Mark ready" icon={Lock} busy={busy} onPress={() => mark()} className={WIDTH} />}
      <UnfinishedSheet actions={unfinished} onGoOn={() => mark({ anyway: true })} onClose={dismiss} />
    </BottomBar>
  );
}

import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';

import type { LocalAction } from '@/services/store/actions';

import { EmailFailure } from './EmailFailure';
import { IconLine } from './IconLine';

export function EmailState({ action }: { action: LocalAction }) {
  const { notifyState, notifyReason, syncError, dismissed, queued } = action;
  if (notifyState === 'sent') return <IconLine icon={MailCheck} tone="success" text="E-mail sent" />;
  if (notifyState === 'pending') {
    if (!queued) return <IconLine icon={MailX} text="No e-mail is sent from this report" />;
    const text = syncError ? `E-mail waiting for sync. ${syncError}` : 'E-mail waiting for sync';
    return <IconLine icon={Mail} tone={syncError ? 'warning' : 'muted'} text={text} />;
  }
  if (dismissed) return <IconLine icon={MailX} text={`E-mail not sent. ${notifyReason ?? ''}`.trim()} />;
  return <EmailFailure action={action} />;
}

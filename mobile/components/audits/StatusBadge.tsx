import type { AuditStatus } from '@site-audit/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Loader from 'lucide-react-native/icons/loader';
import Pencil from 'lucide-react-native/icons/pencil';

import { Badge } from '@/components/ui/Badge';
import type { Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/config/tokens';

import { STATUS_LABELS } from './wording';

export const STATUS_LOOKS: Record<AuditStatus, { tone: Tone; icon: Glyph }> = {
  not_started: { tone: 'neutral', icon: CircleDashed },
  in_progress: { tone: 'info', icon: Pencil },
  ready: { tone: 'warning', icon: CloudUpload },
  syncing: { tone: 'info', icon: Loader },
  synced: { tone: 'success', icon: CircleCheck },
  failed: { tone: 'danger', icon: CircleAlert },
};

export function StatusBadge({ status }: { status: AuditStatus }) {
  return <Badge label={STATUS_LABELS[status]} {...STATUS_LOOKS[status]} />;
}

import { Banner } from '@/components/ui/Banner';
import type { LocalAction } from '@/services/store/actions';

export function Refusal({ action }: { action: LocalAction }) {
  return <Banner tone="danger" title="The server refused this action" message={action.syncError ?? ''} />;
}

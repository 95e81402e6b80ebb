import { TopBar } from '@/components/ui/TopBar';

export function ActionFormScreen() {
  return <TopBar title="ActionForm" />;
}

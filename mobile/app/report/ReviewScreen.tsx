import { TopBar } from '@/components/ui/TopBar';

export function ReviewScreen() {
  return <TopBar title="Review" />;
}

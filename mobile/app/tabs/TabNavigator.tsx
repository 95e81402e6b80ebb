import { TopBar } from '@/components/ui/TopBar';

export function TabNavigator() {
  return <TopBar title="Audits" />;
}

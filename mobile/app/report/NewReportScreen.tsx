import { TopBar } from '@/components/ui/TopBar';

export function NewReportScreen() {
  return <TopBar title="NewReport" />;
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';

import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

interface FailureScreenProps {
  title: string;
  message: string;
  action: ButtonProps;
}

export function FailureScreen(props: FailureScreenProps) {
  return (
    <Screen top={<TopBar title="Site Audit" />}>
      <ScrollView contentContainerClassName="grow">
        <EmptyState icon={TriangleAlert} {...props} />
      </ScrollView>
    </Screen>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { ActionForm } from '@/components/actions/ActionForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { LoadingState } from '@/components/ui/Spinner';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/hooks/routes';
import { useActionToEdit } from '@/hooks/useActionToEdit';
import { describeError } from '@/services/errors';

export function ActionFormScreen({ navigation, route }: ScreenProps<'ActionForm'>) {
  const { opened, assignees, failure } = useActionToEdit(route.params);
  if (opened && assignees) return <ActionForm key={opened.key.id} opened={opened} assignees={assignees} />;
  return (
    <Screen ground="surface" top={<TopBar title="Action" onBack={navigation.goBack} />}>
      {failure ? (
        <EmptyState icon={CircleAlert} title="This action can’t be opened" message={describeError(failure)} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

import { EmailFailure } from '@/components/actions/EmailFailure';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { LocalAction } from '@/services/store/actions';

export function FailedEmailCard({ action }: { action: LocalAction }) {
  return (
    <Card className="gap-2.5">
      <Text variant="subtitle" weight="bold" heading={2}>
        {action.title}
      </Text>
      <EmailFailure action={action} />
    </Card>
  );
}

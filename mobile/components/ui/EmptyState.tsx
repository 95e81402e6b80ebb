import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  title?: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-2 rounded-3xl border border-info-line bg-tint p-5">
        <Icon icon={icon} tone="primary" size={32} />
      </View>
      {title ? (
        <Text variant="subtitle" heading={2} centred>
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text tone="muted" centred className="max-w-sm">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}

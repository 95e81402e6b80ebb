import { ActivityIndicator, View } from 'react-native';

import { inks, type Ink } from '@/config/tokens';

import { Text } from './Text';

/** Without a label it is decoration, for use beside text that says what is happening. */
export function Spinner({ tone = 'primary', large, label }: { tone?: Ink; large?: boolean; label?: string }) {
  return (
    <ActivityIndicator color={inks[tone]} size={large ? 'large' : 'small'} aria-label={label} aria-hidden={!label} />
  );
}

export function LoadingState({ message = 'Loading…' }: { message?: string }) {
  return (
    <View role="status" className="grow items-center justify-center gap-3 p-8">
      <Spinner large />
      <Text variant="small" tone="muted" centred>
        {message}
      </Text>
    </View>
  );
}

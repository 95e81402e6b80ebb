import { View } from 'react-native';

import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Ink } from '@/config/tokens';

export function IconLine({ icon, text, tone = 'muted' }: { icon: Glyph; text: string; tone?: Ink }) {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon icon={icon} tone={tone} size={16} />
      </View>
      <Text variant="small" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

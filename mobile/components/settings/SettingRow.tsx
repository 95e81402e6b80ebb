import { View } from 'react-native';

import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function SettingRow({ icon, label, detail }: { icon: Glyph; label: string; detail?: string }) {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-3">
      <Icon icon={icon} tone="primary" size={20} />
      <View className="flex-1">
        <Text weight="medium">{label}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

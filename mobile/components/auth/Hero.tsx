import { LinearGradient } from 'expo-linear-gradient';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/useTextScale';
import { colours } from '@/config/tokens';

const GRADIENT = [colours.accent, colours.primary, colours.deep] as const;
/** Beyond this, the tagline would push the form off a phone's first screen. */
const TAGLINE_MAX_SCALE = 1.5;

export function Hero({ className = '', ...rest }: ViewProps) {
  const hasTagline = useTextScale() <= TAGLINE_MAX_SCALE;
  return (
    <View className={`items-center justify-center bg-primary px-[24px] ${className}`} {...rest}>
      <LinearGradient colors={GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={StyleSheet.absoluteFill} />
      <View className="mb-[12px] rounded-[24px] bg-white/15 p-[16px]">
        <Icon icon={ClipboardCheck} tone="inverse" size={40} />
      </View>
      <Text variant="display" tone="inverse" heading={1} centred>
        Site Audit
      </Text>
      {hasTagline && (
        <Text variant="small" tone="inverse" centred className="mt-1">
          Audits, photos and actions, with or without signal
        </Text>
      )}
    </View>
  );
}

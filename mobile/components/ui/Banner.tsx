import { View } from 'react-native';

import type { Tone } from '@/config/tokens';

import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { TONE_CLASSES } from './toneClasses';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'busy'>;
  /** Runs from side to side under the top bar, in place of a rounded box. */
  strip?: boolean;
  className?: string;
  testID?: string;
}

export function Banner({ message, title, tone = 'info', icon, action, strip, className = '', testID }: BannerProps) {
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? message : undefined);
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      testID={testID}
      className={`flex-row flex-wrap items-center justify-end gap-2 ${strip ? 'border-b px-4 py-2' : 'rounded-xl border p-3'} ${TONE_CLASSES[tone].soft} ${className}`}
    >
      <View className="shrink grow basis-48 flex-row gap-2">
        <View className="pt-0.5">
          <Icon icon={icon ?? TONE_ICONS[tone]} tone={tone} size={16} />
        </View>
        <View className="flex-1">
          {title ? (
            <Text variant="label" weight="semibold" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" tone={tone}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button variant="secondary" compact {...action} />}
    </View>
  );
}

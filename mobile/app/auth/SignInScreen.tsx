import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Hero } from '@/components/auth/Hero';
import { SignInForm } from '@/components/auth/SignInForm';
import { FormScrollView } from '@/components/ui/keyboard';
import { Text } from '@/components/ui/Text';
import { useBreakpoint } from '@/hooks/useBreakpoint';

const FILL = { flexGrow: 1 };

export function SignInScreen() {
  const { isTablet } = useBreakpoint();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface">
      <FormScrollView contentContainerStyle={FILL}>
        <View className={`grow ${isTablet ? 'flex-row' : ''}`}>
          <Hero className={isTablet ? 'flex-1' : 'pb-[64px]'} style={{ paddingTop: top + (isTablet ? 0 : 56) }} />
          <View
            className={`bg-surface ${isTablet ? 'flex-1 justify-center' : '-mt-[24px] grow rounded-t-[24px]'}`}
            style={{ paddingBottom: bottom, paddingLeft: isTablet ? 0 : left, paddingRight: right }}
          >
            <View className="w-full max-w-md gap-4 self-center px-[20px] py-7">
              <Text variant="title" heading={2}>
                Sign in
              </Text>
              <SignInForm />
            </View>
          </View>
        </View>
      </FormScrollView>
      {/* The status bar's icons are white, and so is the form that reaches under them. */}
      <View pointerEvents="none" className="absolute inset-x-0 top-0 bg-primary" style={{ height: top }} />
    </View>
  );
}

import './global.css';

import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SessionProvider } from '@/components/context/SessionProvider';
import { UiProvider } from '@/components/context/UiProvider';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { useAppFonts } from '@/config/fonts';
import { useLaunch } from '@/hooks/useLaunch';
import { AccountsContext } from '@/hooks/useSession';
import type { Accounts } from '@/services/account/accounts';

import { SignInScreen } from './auth/SignInScreen';
import { RootNavigator } from './RootNavigator';

void preventAutoHideAsync();
// `userInterfaceStyle` in app.json binds only iOS. Android's date dialogs would follow the phone into dark mode.
if (Platform.OS === 'android') Appearance.setColorScheme('light');

export function App() {
  const fontsReady = useAppFonts();
  const { accounts, failure, retry } = useLaunch();
  const ready = fontsReady && (accounts !== undefined || failure !== undefined);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  if (!ready) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <ErrorBoundary>
        {accounts && <CurrentUser accounts={accounts} />}
        {failure !== undefined && (
          <FailureScreen
            title="Site Audit can’t start"
            message={failure}
            action={{ label: 'Try again', onPress: retry }}
          />
        )}
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

function CurrentUser({ accounts }: { accounts: Accounts }) {
  const session = useStore(accounts.state, (state) => state.session);
  return (
    <AccountsContext value={accounts}>
      {session ? (
        <SessionProvider key={session.workspace.store.account} session={session}>
          <RootNavigator />
        </SessionProvider>
      ) : (
        <UiProvider>
          <SignInScreen />
        </UiProvider>
      )}
    </AccountsContext>
  );
}

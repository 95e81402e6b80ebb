import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import { SignInPrompt } from '@/components/auth/SignInPrompt';
import type { StackRoutes } from '@/hooks/routes';

import { ActionFormScreen } from './report/ActionFormScreen';
import { NewReportScreen } from './report/NewReportScreen';
import { PdfPreviewScreen } from './report/PdfPreviewScreen';
import { QuestionnaireScreen } from './report/QuestionnaireScreen';
import { ReviewScreen } from './report/ReviewScreen';
import { TabNavigator } from './tabs/TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Gives a browser's Back button a history to walk. No address leads into the app: it opens on Audits, as on a phone. */
const BROWSER_HISTORY: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: ({ routes }) => (routes.length > 1 ? `/?screen=${routes.at(-1)?.name}` : '/'),
};

const PAGE_TITLE = { formatter: () => 'Site Audit' };

export function RootNavigator() {
  return (
    <NavigationContainer linking={BROWSER_HISTORY} documentTitle={PAGE_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="NewReport" component={NewReportScreen} />
        <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
        <Stack.Screen name="ActionForm" component={ActionFormScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
      </Stack.Navigator>
      <SignInPrompt />
    </NavigationContainer>
  );
}

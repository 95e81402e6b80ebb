import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TemplateChoice } from '@/services/store/templates';

export type TabRoutes = {
  Audits: undefined;
  Sync: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `template` it is the second step, a screen of its own so that every kind of Back leads to the first. */
  NewReport: { template: TemplateChoice } | undefined;
  /** Without `questionId` it opens where the auditor left off. */
  Questionnaire: { auditId: string; questionId?: string };
  /** `actionId` names an action or a draft to go on with. Without it the action is new, and linked to `questionId`. */
  ActionForm: { auditId: string; questionId?: string; actionId?: string };
  Review: { auditId: string };
  PdfPreview: { auditId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

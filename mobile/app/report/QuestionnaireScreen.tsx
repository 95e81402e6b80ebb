import { TopBar } from '@/components/ui/TopBar';

export function QuestionnaireScreen() {
  return <TopBar title="Questionnaire" />;
}

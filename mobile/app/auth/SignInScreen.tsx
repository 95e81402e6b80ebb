import { TopBar } from '@/components/ui/TopBar';

export function SignInScreen() {
  return <TopBar title="SignIn" />;
}

import { AppStack } from '@/components/common/Navigators';

export default function SignInLayout() {
  return <AppStack />;
}

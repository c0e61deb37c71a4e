import { Redirect } from 'expo-router';

import { AppStack } from '@/components/common/Navigators';
import { useProfile } from '@/state/profile';

export default function StaffLayout() {
  return useProfile().staff ? <AppStack /> : <Redirect href="/" />;
}

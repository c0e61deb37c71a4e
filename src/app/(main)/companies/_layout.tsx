import { AppStack } from '@/components/common/Navigators';

/** Makes `[companyId]` a whole route name. Only then does the router open a new screen for a link to another company. */
export default function CompaniesLayout() {
  return <AppStack />;
}

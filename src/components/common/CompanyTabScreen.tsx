import type { PropsWithChildren } from 'react';

import { useCurrentCompany } from '@/state/companies';
import { useProfile } from '@/state/profile';

import { Screen, type ScreenProps } from './Screen';

/** The frame of one of a company's five tabs. Staff get a way back to their own tabs. */
export function CompanyTabScreen(props: PropsWithChildren<ScreenProps>) {
  const company = useCurrentCompany();
  const { staff } = useProfile();
  return <Screen isLarge hasBack={staff} subtitle={company.name} {...props} />;
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCurrentCompany } from '@/state/companies';
import { Chip } from '@/ui/Chip';
import { useSheet } from '@/ui/useSheet';

import { CreateSheet, getCreatePath } from './CreateSheet';

/** Opens the Create sheet from a client's chat. */
export function CreateChip() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const sheet = useSheet();
  return (
    <>
      <Chip icon="add" label={t('staff.create.title')} onPress={sheet.open} />
      <CreateSheet
        sheet={sheet}
        subtitle={company.name}
        onSelect={(resource) => router.push(getCreatePath(company.id, resource))}
      />
    </>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui/IconButton';
import { useSheet } from '@/ui/useSheet';

import { type CreatableResource, CreateSheet } from './CreateSheet';

/** The round "+" of the staff tab bar. */
export function CreateButton() {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <IconButton
        icon="add"
        size={50}
        color="onPrimary"
        background="createButton"
        label={t('staff.create.title')}
        onPress={sheet.open}
      />
      <CreateSheet sheet={sheet} subtitle={t('staff.create.hint')} onSelect={openClientChoice} />
    </>
  );
}

function openClientChoice(resource: CreatableResource): void {
  // One request can go to many clients, so its form has a choice of its own.
  router.push(resource === 'requests' ? '/staff/requests/new' : `/staff/choose-client?resource=${resource}`);
}

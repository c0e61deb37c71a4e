import { useTranslation } from 'react-i18next';

import { getErrorText } from '@/i18n/errors';
import { useDeleteAccount } from '@/state/authentication';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { useSheet } from '@/ui/useSheet';

/** The sheet stays open during the request, because an error explains what to do first. */
export function DeleteAccountRow() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { mutate: deleteAccount, error, isPending, reset } = useDeleteAccount();
  const openSheet = () => {
    reset();
    sheet.open();
  };
  return (
    <>
      <Row icon="delete" title={t('profile.deletion.action')} isDestructive onPress={openSheet} />
      <Sheet sheet={sheet} title={t('profile.deletion.title')} subtitle={t('profile.deletion.hint')}>
        {error && <Banner tone="error" text={getErrorText(error)} />}
        <Button
          variant="destructive"
          label={t('profile.deletion.confirm')}
          isLoading={isPending}
          onPress={deleteAccount}
        />
        <Button variant="plain" label={t('common.cancel')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}

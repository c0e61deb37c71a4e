import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/common/Screen';
import { NameForm } from '@/components/profile/NameForm';

export default function NameScreen() {
  const { t } = useTranslation();
  return <NameForm title={t('profile.name')} submitLabel={t('common.save')} onSaved={goBack} />;
}

import { useTranslation } from 'react-i18next';

import type { MediaResponse } from '@/generated';
import { useShareMedia } from '@/state/sharing';
import { HeaderButton } from '@/ui/Header';

export function ShareButton({ media }: { media: MediaResponse }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useShareMedia();
  return <HeaderButton icon="share" label={t('files.share')} disabled={isPending} onPress={() => mutate(media)} />;
}

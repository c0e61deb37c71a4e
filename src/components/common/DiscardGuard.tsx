import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { useSheet } from '@/ui/useSheet';

export function DiscardGuard({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const leaveScreen = useRef<() => void>(null);
  usePreventRemove(isActive, ({ data }) => {
    leaveScreen.current = () => navigation.dispatch(data.action);
    sheet.open();
  });
  return (
    <ConfirmSheet
      sheet={sheet}
      title={t('common.discard.title')}
      subtitle={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      isDestructive
      onConfirm={() => leaveScreen.current?.()}
    />
  );
}

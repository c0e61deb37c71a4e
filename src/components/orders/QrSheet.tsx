import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorNotice } from '@/components/common/QueryView';
import type { OrderResponse } from '@/generated';
import { formatMoney, joinParts } from '@/i18n/format';
import { useCachedDownload } from '@/state/files';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { radius, useColors } from '@/ui/theme';
import type { SheetController } from '@/ui/useSheet';

interface QrSheetProps {
  sheet: SheetController;
  order: OrderResponse;
  /** The API path of the image. */
  path: string;
  onShare: () => void;
}

export function QrSheet({ sheet, order, path, onShare }: QrSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      sheet={sheet}
      title={t('orders.bank.qr')}
      subtitle={joinParts(order.payee, formatMoney(order.amountKopecks))}
    >
      <QrImage path={path} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('orders.bank.qrInstruction')}
      </Text>
      <Button
        variant="secondary"
        icon="share"
        label={t('orders.bank.shareQr')}
        onPress={() => sheet.closeThen(onShare)}
      />
    </Sheet>
  );
}

function QrImage({ path }: { path: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { data: uri, error, refetch } = useCachedDownload(path);
  if (error) return <ErrorNotice error={error} onRetry={() => void refetch()} />;
  return (
    <View style={[styles.frame, { backgroundColor: colors.inset }]}>
      {uri ? (
        <Image accessible alt={t('orders.bank.qr')} source={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : (
        <Spinner aria-label={t('common.loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 340,
    aspectRatio: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});

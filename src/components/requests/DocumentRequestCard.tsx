import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DocumentRequestResponse } from '@/generated';
import { Button } from '@/ui/Button';
import { CardHeading } from '@/ui/CardHeading';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { describeRequest, describeReturn } from './describeRequest';
import { RequestBadge } from './RequestBadge';
import { useOpenRequest } from './useOpenRequest';
import { useRequestStatus } from './useRequestStatus';

export function DocumentRequestCard({ request }: { request: DocumentRequestResponse }) {
  const { t } = useTranslation();
  const { status, canAnswer } = useRequestStatus(request);
  const openRequest = useOpenRequest(request);
  const description = describeRequest(request);
  return (
    <View style={styles.card}>
      <Touchable onPress={openRequest} style={styles.summary}>
        <CardHeading title={t('requests.request')} badge={<RequestBadge status={status} />} />
        <Text variant="message">{request.title}</Text>
        {request.comment ? (
          <Text color="textSecondary" numberOfLines={4}>
            {request.comment}
          </Text>
        ) : null}
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
        {status === 'returned' && (
          <Text variant="caption" color="error">
            {describeReturn(request.returnReason)}
          </Text>
        )}
      </Touchable>
      {canAnswer && (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            icon="camera"
            label={t('requests.takePhoto')}
            onPress={() => openRequest('camera')}
            style={styles.cameraButton}
          />
          <IconButton
            icon="attach"
            color="info"
            background="infoBackground"
            label={t('requests.sendFile')}
            onPress={() => openRequest('files')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { gap: spacing.xxs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cameraButton: { flex: 1, minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.sm },
});

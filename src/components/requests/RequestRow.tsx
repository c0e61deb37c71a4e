import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DocumentRequestResponse } from '@/generated';
import { joinParts } from '@/i18n/format';
import { IconButton } from '@/ui/IconButton';
import { StatusRow } from '@/ui/StatusRow';
import { MIN_TARGET_SIZE } from '@/ui/theme';

import { describeRequest, describeReturn } from './describeRequest';
import { RequestBadge } from './RequestBadge';
import { useOpenRequest } from './useOpenRequest';
import { useRequestStatus } from './useRequestStatus';

export function RequestRow({ request }: { request: DocumentRequestResponse }) {
  const { t } = useTranslation();
  const { status, canAnswer } = useRequestStatus(request);
  const openRequest = useOpenRequest(request);
  const isOverdue = status === 'overdue';
  const subtitle = joinParts(describeRequest(request), isOverdue && canAnswer && t('requests.statuses.overdue'));
  // A row with a badge already says that the document was returned.
  const returnText = canAnswer ? describeReturn(request.returnReason) : (request.returnReason ?? '');
  return (
    <View style={styles.container}>
      <StatusRow
        title={request.title}
        subtitle={status === 'returned' ? returnText : subtitle}
        subtitleColor={status === 'returned' || isOverdue ? 'error' : undefined}
        trailing={canAnswer && <View style={styles.cameraSpacer} />}
        badge={!canAnswer && <RequestBadge status={status} />}
        onPress={openRequest}
      />
      {/* Beside the row, because a screen reader cannot reach a button inside another. */}
      {canAnswer && (
        <View style={styles.camera}>
          <IconButton
            icon="camera"
            color="info"
            background="infoBackground"
            label={`${t('requests.takePhoto')}: ${request.title}`}
            onPress={() => openRequest('camera')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  cameraSpacer: { width: MIN_TARGET_SIZE },
  camera: { position: 'absolute', right: 0 },
});

import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DocumentMenu } from '@/components/archive/DocumentMenu';
import { getVisibleData, QueryView } from '@/components/common/QueryView';
import { goBack, Screen } from '@/components/common/Screen';
import { FilePreview } from '@/components/files/FilePreview';
import { FileSpinner } from '@/components/files/FileSpinner';
import { ReviewBanners } from '@/components/review/ReviewBanners';
import { ReviewForm } from '@/components/review/ReviewForm';
import { type ReviewParams, useOpenReview } from '@/components/review/useOpenReview';
import { useAttachment, useNextInQueue } from '@/state/documents';
import { HeaderButton } from '@/ui/Header';

// Part of the document stays visible above the keyboard while its details are typed.
const MIN_PREVIEW_HEIGHT = 100;

export default function ReviewScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { attachmentId, companyId, source, searchQuery = '' } = useLocalSearchParams<ReviewParams>();
  const attachmentQuery = useAttachment(companyId, attachmentId);
  const nextInQueue = useNextInQueue(attachmentId, searchQuery);
  const openReview = useOpenReview('replace');

  const next = source === 'queue' && nextInQueue;
  const showNext = () => (next ? openReview(next, { source, searchQuery }) : goBack());
  const attachment = getVisibleData(attachmentQuery);
  const actions = (
    <>
      {next && <HeaderButton icon="skip" label={t('documents.review.skip')} onPress={showNext} />}
      {attachment && <DocumentMenu attachment={attachment} chatNavigation="push" onRemoved={showNext} />}
    </>
  );

  return (
    <Screen
      title={attachment?.company?.name ?? t('documents.review.title')}
      subtitle={attachment?.fileName}
      actions={actions}
    >
      <QueryView query={attachmentQuery} skeleton={<FileSpinner />}>
        {(loadedAttachment) => (
          <KeyboardAvoidingView
            key={attachmentId}
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={{ flex: 1 }}
          >
            <ReviewBanners attachment={loadedAttachment} />
            <View style={{ flex: 1, minHeight: MIN_PREVIEW_HEIGHT }}>
              <FilePreview media={loadedAttachment} />
            </View>
            <ReviewForm attachment={loadedAttachment} onDone={showNext} />
          </KeyboardAvoidingView>
        )}
      </QueryView>
    </Screen>
  );
}

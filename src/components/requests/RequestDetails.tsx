import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isFinished } from '@/domain/documentRequests';
import { hasPermission } from '@/domain/permissions';
import type { DocumentRequestDetails } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { useCancelRequest } from '@/state/documentRequests';
import { ActionBar } from '@/ui/ActionBar';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { ScrollContent } from '@/ui/ScrollContent';
import { useSheet } from '@/ui/useSheet';
import { Screen } from '@/components/common/Screen';

import { AnswerForm } from './AnswerForm';
import { RequestFiles, RequestSummary } from './RequestSummary';
import { useRequestStatus } from './useRequestStatus';

interface RequestDetailsProps {
  request: DocumentRequestDetails;
  onRefresh: () => Promise<unknown>;
}

/** The screen of a loaded request: the answer form while this user has to answer, otherwise its state and files. */
export function RequestDetails({ request, onRefresh }: RequestDetailsProps) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const isTeam = hasPermission(company, 'team');
  const { status, canAnswer } = useRequestStatus(request);
  // The form stays once shown, so that a change of the request does not discard the photos in it.
  const [hasForm, setHasForm] = useState(canAnswer);
  if (canAnswer && !hasForm) setHasForm(true);

  if (hasForm) return <AnswerForm request={request} />;
  return (
    <Screen title={t('requests.request')} subtitle={company.name}>
      <ScrollContent onRefresh={onRefresh}>
        <RequestSummary request={request} />
        {status === 'queued' && <Banner icon="clock" text={t('requests.queuedHint')} />}
        {status === 'answered' && <Banner text={t(isTeam ? 'requests.reviewHint' : 'requests.answeredHint')} />}
        <RequestFiles request={request} />
      </ScrollContent>
      {isTeam && !isFinished(request) && <CancelBar request={request} />}
    </Screen>
  );
}

function CancelBar({ request }: { request: DocumentRequestDetails }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const cancellation = useCancelRequest(request);
  return (
    <ActionBar>
      <Button
        variant="destructive"
        label={t('requests.cancel.action')}
        isLoading={cancellation.isPending}
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('requests.cancel.title')}
        subtitle={t('requests.cancel.message')}
        confirmLabel={t('requests.cancel.confirm')}
        isDestructive
        onConfirm={() => cancellation.mutate()}
      />
    </ActionBar>
  );
}

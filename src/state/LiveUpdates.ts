import { useRevokedDataCleanup } from './accessChanges';
import { useAgendaLiveUpdates } from './agenda';
import { useChatLiveUpdates } from './chat/hooks';
import { useCompanyLiveUpdates } from './companies';
import { useDemandLiveUpdates } from './demands';
import { useDocumentLiveUpdates } from './documents';
import { useIntegrationLiveUpdates } from './integrations';
import { useAccountLanguageSync } from './language';
import { useNotificationLiveUpdates } from './notifications/liveUpdates';
import { usePaymentLiveUpdates } from './orders';
import { usePayrollLiveUpdates } from './payroll/cache';
import { usePickRecovery } from './pickRecovery';
import { useReportLiveUpdates } from './reports';
import { useTaskLiveUpdates } from './tasks';

/** Runs each area's subscriptions for as long as the user is signed in. */
export function LiveUpdates(): null {
  useAgendaLiveUpdates();
  useChatLiveUpdates();
  useCompanyLiveUpdates();
  useDemandLiveUpdates();
  useDocumentLiveUpdates();
  useNotificationLiveUpdates();
  useReportLiveUpdates();
  usePayrollLiveUpdates();
  useTaskLiveUpdates();
  useIntegrationLiveUpdates();
  usePaymentLiveUpdates();
  useAccountLanguageSync();
  useRevokedDataCleanup();
  usePickRecovery();
  return null;
}

import type { PaymentFinding, ReconciliationResponse } from '@/generated';
import type { IconName } from '@/ui/Icon';
import type { Tone } from '@/ui/theme';

export type Finding = PaymentFinding | 'unpaid';

interface FindingEntry {
  finding: Finding;
  totalName: Exclude<keyof ReconciliationResponse, 'checkedUntil'>;
  icon: IconName;
  tone: Tone;
}

/** The most serious first. */
export const FINDINGS: FindingEntry[] = [
  { finding: 'other_details', totalName: 'otherDetails', icon: 'error', tone: 'error' },
  { finding: 'paid_twice', totalName: 'paidTwice', icon: 'copy', tone: 'error' },
  { finding: 'unapproved', totalName: 'unapproved', icon: 'warning', tone: 'warning' },
  { finding: 'unpaid', totalName: 'unpaid', icon: 'clock', tone: 'info' },
  { finding: 'missing_document', totalName: 'missingDocument', icon: 'document', tone: 'violet' },
];

export function getStatementsPath(companyId: string): string {
  return `/companies/${companyId}/statements`;
}

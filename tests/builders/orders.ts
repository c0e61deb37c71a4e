import type { BankPaymentResponse, BankStatementResponse, OrderDetails, ReconciliationResponse } from '@/generated';

import { buildUser, COMPANY_ID } from './accounts';

export function buildOrder(overrides: Partial<OrderDetails> = {}): OrderDetails {
  return {
    id: 'order-1',
    companyId: COMPANY_ID,
    number: 27,
    author: buildUser('primary'),
    payee: 'Arabica Trade',
    payeeInn: '7810123451',
    payeeKpp: null,
    bankName: 'North Bank',
    bankBik: '044030827',
    bankAccount: '40702810900000002851',
    bankCorrespondentAccount: '30101810200000000827',
    amountKopecks: 12_640_040,
    purpose: 'Coffee beans, invoice 418',
    dueDate: '2099-01-15',
    isConfidential: false,
    isSingleTaxPayment: false,
    createdAt: '2027-01-11T09:00:00Z',
    state: 'awaiting',
    stateChangedAt: '2027-01-11T09:00:00Z',
    decidedBy: null,
    decider: null,
    decidedAt: null,
    rejectReason: null,
    paidAt: null,
    source: null,
    warnings: [],
    ...overrides,
  };
}

export function buildStatement(): BankStatementResponse {
  return {
    id: 'statement-1',
    fileName: 'kl_to_1c.txt',
    dateFrom: '2027-01-01',
    dateTo: '2027-01-12',
    documentCount: 13,
    debitTotalKopecks: 4_118_400,
    creditTotalKopecks: 0,
    newPaymentCount: 10,
    paidOrderCount: 2,
    createdAt: '2027-01-13T09:00:00Z',
  };
}

export function buildBankPayment(overrides: Partial<BankPaymentResponse> = {}): BankPaymentResponse {
  return {
    id: 'payment-1',
    number: '27',
    paidOn: '2027-01-12',
    amountKopecks: 12_640_040,
    payee: 'Arabica Trade',
    payeeInn: '7810123451',
    payeeAccount: '40702810900000002851',
    purpose: 'Coffee beans, invoice 418',
    status: 'unapproved',
    order: null,
    ...overrides,
  };
}

export function buildReconciliation(overrides: Partial<ReconciliationResponse> = {}): ReconciliationResponse {
  const total = { count: 0, totalKopecks: 0 };
  const totals = { unpaid: total, otherDetails: total, paidTwice: total, unapproved: total, missingDocument: total };
  return { checkedUntil: '2027-01-12', ...totals, ...overrides };
}

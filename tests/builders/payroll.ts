import type { BotJobPreview, BotJobResponse, EmployeeResponse, PayrollEntryResponse } from '@/generated';

import { COMPANY_ID } from './accounts';

export const EMPLOYEE_ID = 'employee-1';

export function buildEmployee(overrides: Partial<EmployeeResponse> = {}): EmployeeResponse {
  return {
    id: EMPLOYEE_ID,
    companyId: COMPANY_ID,
    fullName: 'Belova Anna',
    position: 'Barista',
    hireDate: '2024-03-01',
    inn: null,
    archived: false,
    monthlySalaryKopecks: null,
    birthDate: null,
    passportNumber: null,
    dismissalDate: null,
    isTaxResident: true,
    isSingleParent: false,
    children: [],
    priorServiceMonths: null,
    priorEarnings: [],
    ...overrides,
  };
}

export function buildPayrollEntry(overrides: Partial<PayrollEntryResponse> = {}): PayrollEntryResponse {
  return {
    id: 'entry-1',
    employeeId: EMPLOYEE_ID,
    accrualMonth: '2026-01',
    paymentType: 'salary',
    paidOn: '2026-02-10',
    grossKopecks: 50_000_00,
    deductionKopecks: 0,
    taxKopecks: 6_500_00,
    source: 'calculated',
    isDeductionEntered: false,
    isTaxEntered: false,
    bonusPeriod: null,
    isForTimeWorked: true,
    ...overrides,
  };
}

export function buildBotJobPreview(overrides: Partial<BotJobPreview> = {}): BotJobPreview {
  return {
    gaps: [],
    paidDayCount: null,
    holidays: [],
    amounts: null,
    fundKopecks: null,
    payBy: null,
    lines: [],
    ...overrides,
  };
}

export function buildBotJob(overrides: Partial<BotJobResponse> = {}): BotJobResponse {
  return {
    id: 'job-1',
    companyId: COMPANY_ID,
    type: 'vacation',
    params: { employeeId: EMPLOYEE_ID, vacationType: 'annual', startDate: '2027-03-01', endDate: '2027-03-14' },
    employeeName: 'Belova Anna',
    absenceId: 'absence-1',
    isAbsenceCancelled: false,
    state: 'queued',
    number: null,
    netKopecks: null,
    resultMediaId: null,
    resultMedia: null,
    error: null,
    errorValues: {},
    createdAt: '2027-01-11T09:00:00Z',
    ...overrides,
  };
}

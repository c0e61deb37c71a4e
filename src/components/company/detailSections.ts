import { formatAccount } from '@/domain/bankDetails';
import type { CompanyResponse } from '@/generated';
import { i18n } from '@/i18n';

import type { DetailsValues } from './companySchemas';
import { formatTimeZone } from './timeZones';

interface DetailSection {
  title: string;
  details: { label: string; value: string | null }[];
}

export function listDetailSections(company: CompanyResponse): DetailSection[] {
  const values: Record<keyof DetailsValues, string | null> = {
    ...company,
    legalForm: i18n.t(`common.legalForms.${company.legalForm}`),
    industry: i18n.t(`company.industries.${company.industry}`),
    taxRegime: company.taxRegime && i18n.t(`company.taxRegimes.${company.taxRegime}`),
    timeZone: formatTimeZone(company.timeZone),
    bankAccount: company.bankAccount && formatAccount(company.bankAccount),
    bankCorrespondentAccount: company.bankCorrespondentAccount && formatAccount(company.bankCorrespondentAccount),
  };
  const buildSection = (title: string, names: (keyof DetailsValues)[]): DetailSection => ({
    title,
    details: names
      .filter((name) => name !== 'kpp' || company.legalForm === 'llc')
      .map((name) => ({ label: i18n.t(`company.fields.${name}`), value: values[name] })),
  });
  return [
    buildSection(i18n.t('company.details.general'), ['name', 'legalForm', 'inn', 'industry']),
    buildSection(i18n.t('company.details.taxes'), ['kpp', 'oktmo', 'directorName', 'taxRegime', 'timeZone']),
    buildSection(i18n.t('company.details.bank'), ['bankName', 'bankBik', 'bankAccount', 'bankCorrespondentAccount']),
  ];
}

/** Formats what a counterparty needs for a contract or an invoice. */
export function formatCounterpartyDetails(company: CompanyResponse): string {
  const names = [
    'name',
    'inn',
    'kpp',
    'directorName',
    'bankName',
    'bankBik',
    'bankAccount',
    'bankCorrespondentAccount',
  ] as const;
  return names
    .filter((name) => company[name])
    .map((name) => `${i18n.t(`company.fields.${name}`)}: ${company[name]}`)
    .join('\n');
}

import { useTranslation } from 'react-i18next';

import { REPORT_AUTHORITIES } from '@/domain/reports';
import type { ReportAuthority } from '@/generated';
import { i18n } from '@/i18n';
import { Badge } from '@/ui/Badge';
import type { Option } from '@/ui/OptionSheet';
import type { Tone } from '@/ui/theme';

const AUTHORITY_TONES: Record<ReportAuthority, Tone> = {
  tax: 'warning',
  pension_social: 'info',
  statistics: 'violet',
  other: 'neutral',
};

export function listAuthorityOptions(): Option<ReportAuthority>[] {
  return REPORT_AUTHORITIES.map((value) => ({ value, label: i18n.t(`reports.authorities.${value}`) }));
}

export function AuthorityBadge({ authority }: { authority: ReportAuthority }) {
  const { t } = useTranslation();
  return <Badge tone={AUTHORITY_TONES[authority]} label={t(`reports.authorities.${authority}`)} />;
}

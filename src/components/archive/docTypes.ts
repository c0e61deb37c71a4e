import type { DocType } from '@/generated';
import { i18n } from '@/i18n';
import type { Option } from '@/ui/OptionSheet';
import type { Tone } from '@/ui/theme';

export const DOC_TYPE_TONES: Record<DocType, Tone> = {
  invoice: 'warning',
  act: 'neutral',
  waybill: 'success',
  contract: 'violet',
  bank: 'info',
  other: 'neutral',
};

export const DOC_TYPES = Object.keys(DOC_TYPE_TONES) as DocType[];

export function listDocTypeOptions(): Option<DocType>[] {
  return DOC_TYPES.map((value) => ({ value, label: i18n.t(`documents.types.${value}`) }));
}

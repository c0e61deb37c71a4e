import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasInnChecksumError } from '@/domain/inn';

import { TextField, type TextFieldProps } from './TextField';

export function InnField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const inn: string = useWatch({ control: props.form.control, name: props.name });
  const warning = hasInnChecksumError(inn) ? t('common.validation.innChecksum') : undefined;
  return <TextField inputMode="numeric" warning={warning} {...props} />;
}

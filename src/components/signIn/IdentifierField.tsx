import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { TextField, type TextFieldProps } from '@/ui/form/TextField';
import { Segments } from '@/ui/Segments';

export const IDENTIFIER_KINDS = ['phone', 'email'] as const;

export type IdentifierKind = (typeof IDENTIFIER_KINDS)[number];

const INPUT_PROPS: Record<IdentifierKind, TextInputProps> = {
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '+7 900 000-00-00' },
  email: { inputMode: 'email', autoComplete: 'email', placeholder: 'name@example.com' },
};

interface IdentifierFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps<Values, Output>,
  'label'
> {
  /** Without it, the user switches between the two keyboards. */
  kind?: IdentifierKind;
}

export function IdentifierField<Values extends FieldValues, Output>(props: IdentifierFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const [selectedKind, setSelectedKind] = useState<IdentifierKind | null>(null);
  const { kind = selectedKind ?? 'phone', ...fieldProps } = props;
  const options = IDENTIFIER_KINDS.map((value) => ({ value, label: t(`signIn.kinds.${value}`) }));
  return (
    <>
      {!props.kind && <Segments options={options} value={kind} onChange={setSelectedKind} />}
      <TextField
        // iOS keeps the open keyboard when the input mode of a focused field changes.
        key={kind}
        autoFocus={selectedKind !== null}
        label={t(`signIn.labels.${kind}`)}
        autoCapitalize="none"
        autoCorrect={false}
        {...INPUT_PROPS[kind]}
        {...fieldProps}
      />
    </>
  );
}

import { type FieldValues, useController } from 'react-hook-form';

import { ChipGroup, RadioChips } from '../ChipGroup';
import { type Option, OptionSheet } from '../OptionSheet';
import { useSheet } from '../useSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: Option<string | number>[];
}

/** Pills, for up to four options. */
export function ChoiceField<Values extends FieldValues, Output>(props: ChoiceFieldProps<Values, Output>) {
  const { form, name, options, ...frameProps } = props;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <FieldFrame ref={ref} {...frameProps} error={fieldState.error?.message}>
      <ChipGroup role="radiogroup" aria-label={props.label}>
        <RadioChips options={options} value={value} onChange={onChange} />
      </ChipGroup>
    </FieldFrame>
  );
}

/** A box that opens a sheet, for longer lists of options. */
export function SelectField<Values extends FieldValues, Output>(props: ChoiceFieldProps<Values, Output>) {
  const { form, name, options, ...frameProps } = props;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const sheet = useSheet();
  const selected = options.find((option) => option.value === value);
  return (
    <FieldFrame ref={ref} {...frameProps} error={fieldState.error?.message}>
      <PickerBox label={props.label} text={selected?.label} icon="expand" hasError={fieldState.invalid} sheet={sheet} />
      <OptionSheet
        sheet={sheet}
        title={props.label}
        options={options}
        value={selected?.value ?? null}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

import { Chip } from './Chip';
import { type Option, OptionSheet } from './OptionSheet';
import { useSheet } from './useSheet';

interface FilterChipProps<Value extends string> {
  title: string;
  /** The label while nothing is selected: "All types". */
  emptyLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A chip that opens a sheet of values to filter a list by. */
export function FilterChip<Value extends string>({ emptyLabel, options, ...props }: FilterChipProps<Value>) {
  const sheet = useSheet();
  const selected = options.find((option) => option.value === props.value);
  return (
    <>
      <Chip
        label={selected?.label ?? emptyLabel}
        isSelected={Boolean(selected)}
        trailingIcon="expand"
        onPress={sheet.open}
      />
      <OptionSheet<Value | null> {...props} sheet={sheet} options={[{ value: null, label: emptyLabel }, ...options]} />
    </>
  );
}

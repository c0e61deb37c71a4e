import { Chip } from '@/ui/Chip';
import { type Option, OptionSheet } from '@/ui/OptionSheet';
import { useSheet } from '@/ui/useSheet';

interface OptionChipProps<Value> {
  title: string;
  /** The label of the option that clears the value. */
  noneLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** An optional property of a message. The chip shows its value, or its title while it has none. */
export function OptionChip<Value>({ noneLabel, options, ...sheetProps }: OptionChipProps<Value>) {
  const sheet = useSheet();
  const label = options.find(({ value }) => value === sheetProps.value)?.label ?? sheetProps.title;
  return (
    <>
      <Chip label={label} trailingIcon="expand" onPress={sheet.open} />
      <OptionSheet<Value | null>
        {...sheetProps}
        sheet={sheet}
        options={[{ value: null, label: noneLabel }, ...options]}
      />
    </>
  );
}

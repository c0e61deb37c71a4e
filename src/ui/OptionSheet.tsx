import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({ options, value, onChange, ...sheetProps }: OptionSheetProps<Value>) {
  const selectOption = (option: Option<Value>) => {
    sheetProps.sheet.close();
    onChange(option.value);
  };
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <Row
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            trailing={option.value === value && <Icon name="check" color="info" />}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}

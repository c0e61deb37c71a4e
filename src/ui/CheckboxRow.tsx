import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

export function CheckboxIcon({ isChecked, size }: { isChecked: boolean; size?: number }) {
  return isChecked ? <Icon name="task" color="info" isFilled size={size} /> : <Icon name="unchecked" size={size} />;
}

export function CheckboxRow({ isChecked, ...rowProps }: RowProps & { isChecked: boolean }) {
  return (
    <Row {...rowProps} role="checkbox" aria-checked={isChecked} trailing={<CheckboxIcon isChecked={isChecked} />} />
  );
}

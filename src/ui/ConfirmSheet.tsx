import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  confirmLabel: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onConfirm: () => unknown;
  children?: ReactNode;
}

export function ConfirmSheet({ confirmLabel, isDestructive, onConfirm, children, ...sheetProps }: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { sheet } = sheetProps;
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => sheet.closeThen(onConfirm)}
      />
      <Button label={t('common.cancel')} variant="plain" onPress={sheet.close} />
    </Sheet>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { EmployeeResponse } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { Sheet } from '@/ui/Sheet';
import { Tile, TileGrid } from '@/ui/Tile';
import type { SheetController } from '@/ui/useSheet';

import { JOB_TYPE_ICONS, JOB_TYPES } from './jobTypes';

/** With `employee`, each form opens with that employee selected. */
export function BotMenu({ sheet, employee }: { sheet: SheetController; employee?: EmployeeResponse }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const query = employee ? `?employeeId=${employee.id}` : '';
  return (
    <Sheet sheet={sheet} title={t('bot.title')} subtitle={t('bot.subtitle')}>
      <TileGrid>
        {JOB_TYPES.filter((type) => type === 'ndfl2' || !employee?.archived).map((type) => (
          <Tile
            key={type}
            {...JOB_TYPE_ICONS[type]}
            title={t(`bot.types.${type}.title`)}
            subtitle={t(`bot.types.${type}.subtitle`)}
            onPress={() => sheet.closeThen(() => router.push(`/companies/${company.id}/bot/${type}${query}`))}
          />
        ))}
      </TileGrid>
    </Sheet>
  );
}

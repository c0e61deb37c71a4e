import { useTranslation } from 'react-i18next';

import { Sheet } from '@/ui/Sheet';
import { Tile, TileGrid } from '@/ui/Tile';
import type { SheetController } from '@/ui/useSheet';

const TILES = [
  { resource: 'orders', icon: 'payment', tone: 'info' },
  { resource: 'reports', icon: 'report', tone: 'success' },
  { resource: 'demands', icon: 'demand', tone: 'warning' },
  { resource: 'requests', icon: 'camera', tone: 'violet' },
] as const;

/** Also the path segment of the resource's form. */
export type CreatableResource = (typeof TILES)[number]['resource'];

export function getCreatePath(companyId: string, resource: CreatableResource): string {
  return `/companies/${companyId}/${resource}/new`;
}

interface CreateSheetProps {
  sheet: SheetController;
  subtitle: string;
  onSelect: (resource: CreatableResource) => void;
}

export function CreateSheet({ sheet, subtitle, onSelect }: CreateSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet sheet={sheet} title={t('staff.create.title')} subtitle={subtitle}>
      <TileGrid>
        {TILES.map(({ resource, ...iconProps }) => (
          <Tile
            key={resource}
            {...iconProps}
            title={t(`staff.create.${resource}.title`)}
            subtitle={t(`staff.create.${resource}.hint`)}
            onPress={() => sheet.closeThen(() => onSelect(resource))}
          />
        ))}
      </TileGrid>
    </Sheet>
  );
}

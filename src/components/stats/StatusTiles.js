import { MARKED_STATUSES } from '../../config/attendance';
import { useLayout } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { STATUS_APPEARANCE } from '../../theme/statusAppearance';
import { Columns } from '../ui/Columns';
import { StatTile } from '../ui/StatTile';

// Where five tiles do not fit on a line, this wraps them as three and two.
const NARROW_TILE_WIDTH = 76;

export function StatusTiles({ countsByStatus }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  return (
    <Columns minWidth={isNarrow ? NARROW_TILE_WIDTH : undefined} gap={6}>
      {MARKED_STATUSES.map((status) => (
        <StatTile
          key={status}
          value={countsByStatus[status] ?? 0}
          label={t(`common.statusShort.${status}`)}
          accent={STATUS_APPEARANCE[status].accent}
        />
      ))}
    </Columns>
  );
}

import { MARKED_STATUSES } from '../../config/attendance';
import { useTranslation } from '../../hooks/translation';
import { STATUS_APPEARANCE } from '../../theme/statusAppearance';
import { Columns } from '../ui/Columns';
import { StatTile } from '../ui/StatTile';

export function StatusTiles({ countsByStatus }) {
  const { t } = useTranslation();
  return (
    <Columns gap={6}>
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

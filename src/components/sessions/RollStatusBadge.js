import { useTranslation } from '../../hooks/translation';
import { ROLL_STATUS_APPEARANCE } from '../../theme/statusAppearance';
import { Badge } from '../ui/Badge';

export function RollStatusBadge({ rollStatus }) {
  const { t } = useTranslation();
  return (
    <Badge {...ROLL_STATUS_APPEARANCE[rollStatus]} label={t(`common.rollStatus.${rollStatus}`)} />
  );
}

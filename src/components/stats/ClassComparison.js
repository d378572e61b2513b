import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from '../../hooks/translation';
import { calculateAttendanceRate } from '../../utils/attendanceRate';
import { sortByAttendance } from '../../utils/attendanceOrders';
import { getInitial, joinDetails } from '../../utils/text';
import { IconSquare } from '../ui/IconSquare';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { RateBar } from './RateBar';

const COLLAPSED_ROW_COUNT = 4;

function ClassRateRow({ entry }) {
  const { t, formatSlotTime } = useTranslation();
  const { slotId } = entry;
  const openRegister = () => router.navigate({ pathname: '/stats/register', params: { slotId } });
  return (
    <ListRow
      leading={<IconSquare letter={getInitial(entry.name)} accent={entry.colour} />}
      title={entry.name}
      titleWeight="semibold"
      subtitle={joinDetails(
        slotId ? formatSlotTime(entry) : t('stats.classes.oneOff'),
        t('stats.classes.rollCount', { count: entry.rollCount }),
        entry.isDeleted && t('stats.classes.deleted'),
      )}
      trailing={<RateBar percentage={calculateAttendanceRate(entry.countsByStatus).percentage} />}
      hasChevron={false}
      onPress={slotId ? openRegister : undefined}
    />
  );
}

/** The classes from the highest rate down. Each leads to its register. */
export function ClassComparison({ classes }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCount = isExpanded ? classes.length : COLLAPSED_ROW_COUNT;
  const action = classes.length > COLLAPSED_ROW_COUNT && {
    label: isExpanded
      ? t('stats.classes.showFewer')
      : t('stats.classes.showAll', { total: classes.length }),
    'aria-expanded': isExpanded,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section title={t('stats.classes.title')} action={action}>
      <RowGroup>
        {sortByAttendance(classes, 'highestRate')
          .slice(0, visibleCount)
          .map((entry) => (
            <ClassRateRow key={entry.id} entry={entry} />
          ))}
      </RowGroup>
    </Section>
  );
}

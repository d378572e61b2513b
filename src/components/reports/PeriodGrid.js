import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/clock';
import { createStyleHook } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { formatCalendarPeriod } from '../../i18n/reportLabels';
import { RADII } from '../../theme/metrics';
import { getYear } from '../../utils/dates';
import { getCalendarRange } from '../../utils/periods';
import { capitalizeText } from '../../utils/text';
import { Columns } from '../ui/Columns';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PERIODS_PER_PAGE = 12;

/** Returns a tile's title and caption. */
function formatTile({ t, formatDate }, type, { startDate, endDate }) {
  const year = getYear(startDate);
  if (type === 'month') return [capitalizeText(formatDate(startDate, 'monthName')), year];
  if (type === 'season') return [year, t('stats.period.until', { end: getYear(endDate) })];
  const end = formatDate(endDate, 'short');
  return [formatDate(startDate, 'short'), t('stats.period.until', { end })];
}

function PeriodTile({ type, range, isSelected, onSelect }) {
  const styles = useStyles();
  const translator = useTranslation();
  const period = { type, date: range.startDate };
  const [title, caption] = formatTile(translator, type, range);
  return (
    <Touchable
      role="radio"
      label={formatCalendarPeriod(translator, period)}
      aria-checked={isSelected}
      onPress={() => onSelect(period)}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Text variant="link" colour={isSelected ? 'blue' : 'text'}>
        {title}
      </Text>
      <Text variant="caption" colour={isSelected ? 'blue' : 'secondary'}>
        {caption}
      </Text>
    </Touchable>
  );
}

/** Pages of weeks, months or seasons. The first page ends with the current one. */
export function PeriodGrid({ type, period, onSelect }) {
  const styles = useStyles();
  const { t, formatDate } = useTranslation();
  const today = useToday();
  const [lastOffset, setLastOffset] = useState(0);
  const ranges = Array.from({ length: PERIODS_PER_PAGE }, (_, index) =>
    getCalendarRange(type, today, lastOffset - index),
  ).reverse();
  const pageDates = [ranges[0].startDate, ranges.at(-1).endDate];

  return (
    <>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label={t('stats.period.earlier')}
          onPress={() => setLastOffset(lastOffset - PERIODS_PER_PAGE)}
        />
        <Text weight="semibold" align="center" aria-live="polite" style={styles.pageTitle}>
          {pageDates.map((date) => formatDate(date, 'monthShort')).join(' – ')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('stats.period.later')}
          isDisabled={lastOffset === 0}
          onPress={() => setLastOffset(lastOffset + PERIODS_PER_PAGE)}
        />
      </View>
      <Columns minWidth={90} gap={6}>
        {ranges.map((range) => (
          <PeriodTile
            key={range.startDate}
            type={type}
            range={range}
            isSelected={period.type === type && period.date === range.startDate}
            onSelect={onSelect}
          />
        ))}
      </Columns>
    </>
  );
}

const useStyles = createStyleHook(({ colours, accents }) => ({
  pager: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  pageTitle: { flex: 1 },
  tile: {
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.background,
  },
  selectedTile: { borderColor: colours.primary, backgroundColor: accents.blue.background },
}));

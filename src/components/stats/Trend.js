import { useState } from 'react';
import { useTranslation } from '../../hooks/translation';
import { formatCalendarPeriod } from '../../i18n/reportLabels';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { RateBar } from './RateBar';
import { TrendChart } from './TrendChart';

function summarizeTrend({ t, formatPercentage }, title, points) {
  const percentages = points.map((point) => point.percentage);
  return t('stats.trend.summary', {
    title,
    first: formatPercentage(percentages[0]),
    last: formatPercentage(percentages.at(-1)),
    lowest: formatPercentage(Math.min(...percentages)),
    highest: formatPercentage(Math.max(...percentages)),
  });
}

/** The trend chart. Its label summarises it, and a tap lists its figures. */
export function Trend({ trend: { interval, points } }) {
  const translator = useTranslation();
  const { t, formatDate } = translator;
  const [isListOpen, setIsListOpen] = useState(false);
  const title = t(`stats.trend.titles.${interval}`);
  const formatInterval = (date) =>
    interval === 'day'
      ? formatDate(date, 'dayShort')
      : formatCalendarPeriod(translator, { type: interval, date });

  return (
    <>
      <Touchable
        label={summarizeTrend(translator, title, points)}
        onPress={() => setIsListOpen(true)}
      >
        <TrendChart points={points} dateStyle={interval === 'month' ? 'monthShort' : 'short'} />
      </Touchable>
      {isListOpen && (
        <Sheet title={title} onClose={() => setIsListOpen(false)}>
          <RowGroup>
            {[...points].reverse().map((point) => (
              <ListRow
                key={point.date}
                accessible
                tabIndex={0}
                title={formatInterval(point.date)}
                subtitle={t('stats.attendedOfExpected', point)}
                trailing={<RateBar percentage={point.percentage} />}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

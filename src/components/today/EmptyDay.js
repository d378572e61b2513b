import { router } from 'expo-router';
import { useClasses } from '../../hooks/classes';
import { useHolidayLookup } from '../../hooks/holidays';
import { useTranslation } from '../../hooks/translation';
import { FirstClassPrompt } from '../classes/FirstClassPrompt';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { RowGroup } from '../ui/RowGroup';

function FirstLaunch() {
  const { t } = useTranslation();
  return (
    <>
      <FirstClassPrompt>
        <Button
          variant="secondary"
          label={t('startup.restore')}
          onPress={() => router.navigate('/settings/restore')}
        />
      </FirstClassPrompt>
      <RowGroup>
        <ListRow
          icon="lock-closed"
          accent="slate"
          titleWeight="semibold"
          title={t('today.privacy.title')}
          subtitle={t('today.privacy.message')}
        />
      </RowGroup>
    </>
  );
}

/** A day without sessions: the first-launch prompt until a class exists, or the day's holiday. */
export function EmptyDay({ date, onOpenCalendar }) {
  const { t, formatDate } = useTranslation();
  const getHoliday = useHolidayLookup();
  const classesQuery = useClasses();
  const holiday = getHoliday(date);
  const stateProps = holiday
    ? {
        icon: 'sunny',
        accent: 'amber',
        title: holiday.name,
        message: t('today.holidayUntil', { date: formatDate(holiday.endDate, 'dayLong') }),
      }
    : {
        icon: 'cafe',
        accent: 'green',
        title: t('today.empty.title'),
        message: t('today.empty.message'),
      };
  return (
    <QueryState query={classesQuery}>
      {(classes) =>
        classes.length === 0 ? (
          <FirstLaunch />
        ) : (
          <EmptyState {...stateProps}>
            <Button variant="secondary" label={t('today.openCalendar')} onPress={onOpenCalendar} />
          </EmptyState>
        )
      }
    </QueryState>
  );
}

import { router } from 'expo-router';
import { HolidayRow } from '../../../src/components/holidays/HolidayRow';
import { SettingsPage } from '../../../src/components/settings/SettingsPage';
import { Button } from '../../../src/components/ui/Button';
import { EmptyState } from '../../../src/components/ui/EmptyState';
import { QueryState } from '../../../src/components/ui/QueryState';
import { RowGroup } from '../../../src/components/ui/RowGroup';
import { Section } from '../../../src/components/ui/Section';
import { useToday } from '../../../src/hooks/clock';
import { useHolidays } from '../../../src/hooks/holidays';
import { useTranslation } from '../../../src/hooks/translation';

function HolidaySection({ holidays, isPast }) {
  const { t } = useTranslation();
  if (holidays.length === 0) return null;
  return (
    <Section title={t(isPast ? 'calendar.holidays.past' : 'calendar.holidays.upcoming')}>
      <RowGroup>
        {holidays.map((holiday) => (
          <HolidayRow key={holiday.id} holiday={holiday} isPast={isPast} />
        ))}
      </RowGroup>
    </Section>
  );
}

function HolidayList({ holidays }) {
  const { t } = useTranslation();
  const today = useToday();
  if (holidays.length === 0) {
    return (
      <EmptyState
        icon="sunny"
        accent="amber"
        title={t('calendar.holidays.empty.title')}
        message={t('calendar.holidays.empty.message')}
      />
    );
  }
  return (
    <>
      <HolidaySection holidays={holidays.filter(({ endDate }) => endDate >= today)} />
      <HolidaySection
        isPast
        holidays={holidays.filter(({ endDate }) => endDate < today).reverse()}
      />
    </>
  );
}

export default function HolidaysRoute() {
  const { t } = useTranslation();
  const holidaysQuery = useHolidays();
  return (
    <SettingsPage
      title={t('calendar.holidays.title')}
      subtitle={t('calendar.holidays.subtitle')}
      footer={
        <Button
          icon="add"
          label={t('calendar.holidays.add')}
          onPress={() => router.navigate('/settings/holidays/new')}
        />
      }
    >
      <QueryState query={holidaysQuery}>
        {(holidays) => <HolidayList holidays={holidays} />}
      </QueryState>
    </SettingsPage>
  );
}

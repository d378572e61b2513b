import { OverdueSessionCard } from '../src/components/today/OverdueSessionCard';
import { Button } from '../src/components/ui/Button';
import { CardList } from '../src/components/ui/CardList';
import { EmptyState } from '../src/components/ui/EmptyState';
import { Header } from '../src/components/ui/Header';
import { QueryState } from '../src/components/ui/QueryState';
import { Screen } from '../src/components/ui/Screen';
import { useToday } from '../src/hooks/clock';
import { useCloseScreen } from '../src/hooks/navigation';
import { useOverdueSessions } from '../src/hooks/sessions';
import { useTranslation } from '../src/hooks/translation';
import { OVERDUE_DAY_COUNT } from '../src/services/sessions/timetable';
import { MAX_WIDTHS } from '../src/theme/metrics';

export default function OverdueRoute() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const sessionsQuery = useOverdueSessions(useToday());
  const header = (
    <Header
      title={t('today.overdue.title')}
      subtitle={t('today.overdue.subtitle', { count: OVERDUE_DAY_COUNT })}
    />
  );
  const emptyState = (
    <EmptyState
      icon="checkmark-done"
      accent="green"
      title={t('today.overdue.empty.title')}
      message={t('today.overdue.empty.message')}
    >
      <Button variant="secondary" label={t('common.actions.close')} onPress={closeScreen} />
    </EmptyState>
  );
  return (
    <Screen header={header} isScrollable={false} maxWidth={MAX_WIDTHS.form}>
      <QueryState query={sessionsQuery} hasMargin>
        {(sessions) => (
          <CardList
            items={sessions}
            keyExtractor={(session) => session.key}
            ListEmptyComponent={emptyState}
            renderCard={(session) => <OverdueSessionCard session={session} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}

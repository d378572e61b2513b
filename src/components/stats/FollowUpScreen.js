import { useTranslation } from '../../hooks/translation';
import { formatScopeDates } from '../../i18n/reportLabels';
import { MAX_WIDTHS } from '../../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';

/** A screen for a list that the leader works through. `children(items)` is a virtualised list. */
export function FollowUpScreen({ title, scope, query, emptyMessage, children }) {
  const translator = useTranslation();
  const header = <Header title={title} subtitle={formatScopeDates(translator, scope)} />;
  const isEmpty = query.data?.length === 0;
  return (
    <Screen header={header} isScrollable={isEmpty} maxWidth={MAX_WIDTHS.form}>
      {isEmpty ? (
        <EmptyState
          icon="checkmark-done"
          accent="green"
          title={translator.t('stats.nothingToFollowUp')}
          message={emptyMessage}
        />
      ) : (
        <QueryState query={query} hasMargin>
          {children}
        </QueryState>
      )}
    </Screen>
  );
}

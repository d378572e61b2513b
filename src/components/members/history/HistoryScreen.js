import { useState } from 'react';
import { MARKED_STATUSES } from '../../../config/attendance';
import { useToday } from '../../../hooks/clock';
import { useMemberHistory } from '../../../hooks/members';
import { useTranslation } from '../../../hooks/translation';
import { MAX_WIDTHS } from '../../../theme/metrics';
import { toggleItem } from '../../../utils/collections';
import { formatFullName } from '../../../utils/text';
import { Button } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { QueryState } from '../../ui/QueryState';
import { RowList } from '../../ui/RowList';
import { Screen } from '../../ui/Screen';
import { AbsenceSheet } from './AbsenceSheet';
import { HistoryRow } from './HistoryRow';

export function HistoryScreen({ member }) {
  const { t } = useTranslation();
  const today = useToday();
  const historyQuery = useMemberHistory({ memberId: member.id });
  const [statuses, setStatuses] = useState([]);
  const [absence, setAbsence] = useState(null);
  const isFiltered = statuses.length > 0;

  const header = (
    <Header title={t('members.history.title')} subtitle={formatFullName(member)}>
      <ChipRow>
        {MARKED_STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`common.statusShort.${status}`)}
            isSelected={statuses.includes(status)}
            onPress={() => setStatuses(toggleItem(statuses, status))}
          />
        ))}
      </ChipRow>
    </Header>
  );
  const emptyState = (
    <EmptyState
      icon="time"
      accent="slate"
      title={t('members.history.emptyTitle')}
      message={t(isFiltered ? 'members.history.noMatch' : 'members.history.empty')}
    >
      {isFiltered && (
        <Button
          variant="secondary"
          label={t('common.actions.clearFilters')}
          onPress={() => setStatuses([])}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen header={header} isScrollable={false} maxWidth={MAX_WIDTHS.form}>
      <QueryState query={historyQuery} hasMargin>
        {(records) => (
          <RowList
            key={statuses.join()}
            items={records.filter((record) => !isFiltered || statuses.includes(record.status))}
            renderRow={(record) => (
              <HistoryRow record={record} today={today} onOpenAbsence={setAbsence} />
            )}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryState>
      {absence && (
        <AbsenceSheet memberId={member.id} record={absence} onClose={() => setAbsence(null)} />
      )}
    </Screen>
  );
}

import { router } from 'expo-router';
import { useState } from 'react';
import { useToday } from '../../../hooks/clock';
import { useMemberHistory } from '../../../hooks/members';
import { useTranslation } from '../../../hooks/translation';
import { QueryState } from '../../ui/QueryState';
import { AbsenceSheet } from '../history/AbsenceSheet';
import { HistoryRow } from '../history/HistoryRow';
import { DetailSection } from './DetailSection';

const RECENT_RECORD_COUNT = 5;

export function HistorySection({ memberId }) {
  const { t } = useTranslation();
  const today = useToday();
  const historyQuery = useMemberHistory({ memberId, limit: RECENT_RECORD_COUNT });
  const [absence, setAbsence] = useState(null);
  const seeAllAction = {
    label: t('common.actions.seeAll'),
    onPress: () => router.navigate(`/members/${memberId}/history`),
  };

  return (
    <>
      <QueryState query={historyQuery}>
        {(records) => (
          <DetailSection
            title={t('members.history.title')}
            action={records.length > 0 && seeAllAction}
            emptyMessage={t('members.history.empty')}
          >
            {records.map((record) => (
              <HistoryRow
                key={record.id}
                record={record}
                today={today}
                onOpenAbsence={setAbsence}
              />
            ))}
          </DetailSection>
        )}
      </QueryState>
      {absence && (
        <AbsenceSheet memberId={memberId} record={absence} onClose={() => setAbsence(null)} />
      )}
    </>
  );
}

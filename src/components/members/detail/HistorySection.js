import { router } from 'expo-router';
import { useState } from 'react';
import { useToday } from '../../../hooks/clock';
import { useTranslation } from '../../../hooks/translation';
import { QueryState } from '../../ui/QueryState';
import { AbsenceSheet } from '../history/AbsenceSheet';
import { HistoryRow } from '../history/HistoryRow';
import { DetailSection } from './DetailSection';

export function HistorySection({ memberId, historyQuery }) {
  const { t } = useTranslation();
  const today = useToday();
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

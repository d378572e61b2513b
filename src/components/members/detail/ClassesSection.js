import { router } from 'expo-router';
import { useState } from 'react';
import { useToday } from '../../../hooks/clock';
import { useTranslation } from '../../../hooks/translation';
import { ClassChoiceSheet } from '../ClassChoiceSheet';
import { ClassRow } from '../ClassRow';
import { DetailSection } from './DetailSection';

export function ClassesSection({ member, onEnrol }) {
  const { t, formatDate } = useTranslation();
  const today = useToday();
  const [isChoosing, setIsChoosing] = useState(false);
  const enrolments = member.enrolments.filter(
    ({ deletedAt, endedAt }) => deletedAt === null && (endedAt === null || endedAt >= today),
  );
  const openSlotIds = enrolments.filter(({ endedAt }) => !endedAt).map(({ slotId }) => slotId);
  const enrolAction = { label: t('members.classes.enrol'), onPress: () => setIsChoosing(true) };

  function describePeriod({ enrolledAt, endedAt, toDate }) {
    if (toDate !== null && toDate < today) return t('classes.end.badge');
    if (enrolledAt > today) {
      return t('members.classes.from', { date: formatDate(enrolledAt, 'short') });
    }
    return endedAt ? t('members.classes.until', { date: formatDate(endedAt, 'short') }) : undefined;
  }

  return (
    <>
      <DetailSection
        title={t('common.tabs.classes')}
        action={!member.archived && enrolAction}
        emptyMessage={t('members.classes.empty')}
      >
        {enrolments.map((enrolment) => (
          <ClassRow
            key={enrolment.slotId + enrolment.enrolledAt}
            slot={enrolment}
            value={describePeriod(enrolment)}
            onPress={() => router.navigate(`/classes/${enrolment.slotId}`)}
          />
        ))}
      </DetailSection>
      {isChoosing && (
        <ClassChoiceSheet
          excludedSlotIds={openSlotIds}
          onChoose={onEnrol}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

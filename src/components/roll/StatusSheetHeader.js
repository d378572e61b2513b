import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useCallPhone, useCallTargets } from '../../hooks/emergencyContacts';
import { useAbsenceStreak } from '../../hooks/statistics';
import { useTranslation } from '../../hooks/translation';
import { formatFullName, joinDetails } from '../../utils/text';
import { CallContactButton } from '../members/CallContactButton';
import { MemberName } from '../members/MemberName';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

// Lower than MIN_ABSENCE_STREAK, so that a streak shows here before Stats lists it.
const MIN_SHOWN_ABSENCE_STREAK = 2;

function CallList({ targets }) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return (
    <RowGroup>
      {targets.map((target) => (
        <ListRow
          key={target.id}
          icon="call"
          accent="green"
          title={t('members.call.action', { name: target.name })}
          titleWeight="semibold"
          subtitle={joinDetails(target.relation, target.phone)}
          hasChevron={false}
          onPress={() => callPhone(target)}
        />
      ))}
    </RowGroup>
  );
}

/** Who the member is, their medical alert, and one tap to call any of their contacts. */
export function StatusSheetHeader({ session, member, onClose }) {
  const { t } = useTranslation();
  const callTargets = useCallTargets(member.id);
  const { data: absenceCount } = useAbsenceStreak({
    memberId: member.id,
    beforeDate: session.date,
  });
  // A single contact needs only the button, unless a medical alert makes a call likely.
  const hasCallList = callTargets.length > (member.medicalAlert ? 0 : 1);

  function openProfile() {
    onClose();
    router.navigate(`/members/${member.id}`);
  }

  return (
    <>
      <View style={styles.row}>
        <Avatar member={member} />
        <View style={styles.name}>
          <MemberName member={member} role="heading" />
          {absenceCount >= MIN_SHOWN_ABSENCE_STREAK && (
            <Text variant="caption" colour="secondary">
              {t('members.absenceStreak', { count: absenceCount })}
            </Text>
          )}
        </View>
        {!hasCallList && <CallContactButton member={member} />}
        <IconButton
          icon="person-outline"
          label={t('members.profile.open', { name: formatFullName(member) })}
          onPress={openProfile}
        />
      </View>
      {member.medicalAlert && <Notice icon="warning" accent="red" message={member.medicalAlert} />}
      {hasCallList && <CallList targets={callTargets} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1, marginLeft: 4 },
});

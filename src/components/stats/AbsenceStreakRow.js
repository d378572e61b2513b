import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/translation';
import { CallContactButton } from '../members/CallContactButton';
import { MemberName } from '../members/MemberName';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** `member` is an entry of listAbsenceStreaks. */
export function AbsenceStreakRow({ member }) {
  const { t, formatDate } = useTranslation();
  const subtitle = (
    <Text variant="caption" colour="red">
      {t('stats.streaks.detail', {
        total: member.absenceCount,
        date: formatDate(member.firstDate, 'short'),
      })}
    </Text>
  );
  return (
    <View style={styles.row}>
      <View style={styles.member}>
        <ListRow
          leading={<Avatar member={member} size={36} />}
          title={<MemberName member={member} />}
          subtitle={subtitle}
          hasChevron={false}
          onPress={() => router.navigate(`/members/${member.id}`)}
        />
      </View>
      <CallContactButton member={member} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
  member: { flex: 1, paddingVertical: 4 },
});

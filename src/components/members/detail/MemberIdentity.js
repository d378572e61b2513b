import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/clock';
import { useTranslation } from '../../../hooks/translation';
import { calculateAge } from '../../../utils/memberDates';
import { formatFullName, joinDetails } from '../../../utils/text';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { LONG_NAME_LENGTH } from '../MemberName';

// The profile lists every group.
const MAX_GROUP_BADGES = 3;

export function MemberIdentity({ member }) {
  const { t } = useTranslation();
  const today = useToday();
  const { birthDate, licenceNo, categoryName, groups } = member;
  const name = formatFullName(member);
  const details = joinDetails(
    birthDate && birthDate <= today && t('members.age', { count: calculateAge(birthDate, today) }),
    licenceNo && t('members.licence', { licenceNo }),
  );
  const hiddenGroupCount = groups.length - MAX_GROUP_BADGES;

  return (
    <View style={styles.identity}>
      <Avatar member={member} size={72} />
      <View style={styles.text}>
        <Text variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'display'} role="heading">
          {name}
        </Text>
        {details ? (
          <Text variant="caption" colour="secondary">
            {details}
          </Text>
        ) : null}
        <View style={styles.badges}>
          {categoryName ? <Badge label={categoryName} accent="indigo" /> : null}
          {groups.slice(0, MAX_GROUP_BADGES).map((group) => (
            <Badge key={group.id} label={group.name} accent={group.colour} />
          ))}
          {hiddenGroupCount > 0 && <Badge label={`+${hiddenGroupCount}`} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 4 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

import { StyleSheet, View } from 'react-native';
import { useRoster } from '../../hooks/rolls';
import { useTranslation } from '../../hooks/translation';
import { joinDetails } from '../../utils/text';
import { RollStatusBadge } from '../sessions/RollStatusBadge';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const AVATAR_COUNT = 4;
const AVATAR_SIZE = 32;

export function NextSessionCard({ session, isSelected, onOpen }) {
  const { t, formatTimeRange } = useTranslation();
  const { data: members = [] } = useRoster(session.key);
  const exemptCount = session.countsByStatus.exempt;
  const headcount = joinDetails(
    t('today.enrolled', { count: session.memberCount }),
    exemptCount && t('today.exempt', { count: exemptCount }),
  );

  return (
    <Card accent={session.colour} isTinted>
      <Touchable onPress={onOpen} style={styles.summary}>
        <View style={styles.row}>
          <View style={styles.titles}>
            <Text variant="title" numberOfLines={3}>
              {session.activityName}
            </Text>
            <Text variant="caption" colour="secondary">
              {joinDetails(formatTimeRange(session), session.location)}
            </Text>
          </View>
          <RollStatusBadge rollStatus={session.rollStatus} />
        </View>
        <View style={styles.row}>
          {members.length > 0 && (
            <View style={styles.avatars}>
              {members.slice(0, AVATAR_COUNT).map((member) => (
                <Avatar key={member.id} member={member} size={AVATAR_SIZE} />
              ))}
            </View>
          )}
          <Text variant="caption" colour="secondary">
            {headcount}
          </Text>
        </View>
      </Touchable>
      {!isSelected && (
        <Button
          icon="checkbox-outline"
          label={t(session.rollStatus === 'inProgress' ? 'today.continueRoll' : 'today.takeRoll')}
          onPress={onOpen}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
    minHeight: AVATAR_SIZE,
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
  avatars: { flexDirection: 'row', gap: 2 },
});

import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { getInitial, joinDetails } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconSquare } from '../ui/IconSquare';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatHeadcount, HeadcountMeter } from './HeadcountMeter';

function SlotRow({ slot, isSelected, onPress }) {
  const { t, formatDate, formatTimeRange, formatWeekday } = useTranslation();
  const [nextChange] = slot.plannedChanges;
  const details = joinDetails(
    slot.location,
    slot.intervalWeeks === 2 && t('classes.intervals.2'),
    slot.isUpcoming && t('classes.startsOn', { date: formatDate(slot.fromDate, 'short') }),
    nextChange && t('classes.changesOn', { date: formatDate(nextChange.effectiveDate, 'short') }),
  );
  const status = slot.isEnded ? t('classes.end.badge') : formatHeadcount(t, slot);
  const labelParts = [slot.activityName, formatWeekday(slot.weekday), formatTimeRange(slot)];
  return (
    <ListRow
      label={[...labelParts, details, status].filter(Boolean).join(', ')}
      title={
        <Text>
          <Text weight="semibold">{formatWeekday(slot.weekday, 'weekdayShort')}</Text>{' '}
          {formatTimeRange(slot)}
        </Text>
      }
      subtitle={details}
      trailing={
        slot.isEnded ? <Badge icon="flag" label={status} /> : <HeadcountMeter slot={slot} />
      }
      isHighlighted={isSelected}
      onPress={onPress}
    />
  );
}

/** In a narrow window it is an icon, which leaves the width to the activity's name. */
function AddSlotButton({ activity }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const buttonProps = {
    label: t('classes.addSlot'),
    'aria-label': `${t('classes.addSlot')}, ${activity.name}`,
    onPress: () => router.navigate(`/activities/${activity.id}/new-slot`),
  };
  return isNarrow ? (
    <IconButton icon="add" {...buttonProps} />
  ) : (
    <Button variant="link" style={styles.addButton} {...buttonProps} />
  );
}

export function ActivityCard({ activity, selectedSlotId, onOpenClass, onOpenMenu }) {
  const { t } = useTranslation();
  const caption =
    activity.slots.length === 0
      ? t('classes.noSlot')
      : t('common.memberCount', { count: activity.memberCount });
  return (
    <RowGroup accent={activity.colour}>
      <View style={styles.header}>
        <Touchable
          label={`${activity.name}, ${caption}`}
          accessibilityHint={t('common.actions.more')}
          onPress={onOpenMenu}
          style={styles.menuButton}
        >
          <IconSquare letter={getInitial(activity.name)} accent={activity.colour} />
          <View style={styles.shrinkable}>
            <View style={styles.name}>
              <Text variant="heading" style={styles.shrinkable}>
                {activity.name}
              </Text>
              <Icon name="chevron-down" size={16} colour="secondary" />
            </View>
            <Text variant="caption" colour="secondary">
              {caption}
            </Text>
          </View>
        </Touchable>
        <AddSlotButton activity={activity} />
      </View>
      {activity.slots.map((slot) => (
        <SlotRow
          key={slot.id}
          slot={slot}
          isSelected={slot.id === selectedSlotId}
          onPress={() => onOpenClass(slot.id)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  menuButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  addButton: { maxWidth: '42%' },
  name: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  shrinkable: { flexShrink: 1, minWidth: 0 },
});

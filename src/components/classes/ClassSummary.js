import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/translation';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { HeadcountMeter } from './HeadcountMeter';

function Detail({ icon, text }) {
  if (!text) return null;
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={16} colour="secondary" />
      <Text variant="caption" colour="secondary" style={styles.flexible}>
        {text}
      </Text>
    </View>
  );
}

function PlannedChange({ change }) {
  const { t, formatDate, formatSchedule } = useTranslation();
  const schedule = joinDetails(
    formatSchedule(change),
    change.location,
    t(`classes.intervals.${change.intervalWeeks}`),
  );
  const date = formatDate(change.effectiveDate);
  return (
    <Notice
      icon="time"
      accent="amber"
      message={t('classes.schedule.planned', { date, schedule })}
    />
  );
}

/** The class's schedule, dates, notes and headcount, then the changes planned for it. */
export function ClassSummary({ slot }) {
  const { t, formatDate, formatDateRange, formatSchedule } = useTranslation();
  const dates = slot.toDate
    ? formatDateRange({ startDate: slot.fromDate, endDate: slot.toDate })
    : t('classes.startsOn', { date: formatDate(slot.fromDate) });
  return (
    <>
      <Card accent={slot.colour} isTinted>
        <View style={styles.titleRow}>
          <View style={styles.flexible}>
            <Text variant="heading">{formatSchedule(slot)}</Text>
            <Text variant="caption" colour="secondary">
              {t(`classes.intervals.${slot.intervalWeeks}`)}
            </Text>
          </View>
          {!slot.isEnded && (
            <IconButton
              icon="create-outline"
              label={t('classes.schedule.title')}
              onPress={() => router.navigate(`/classes/${slot.id}/schedule`)}
            />
          )}
        </View>
        <View style={styles.details}>
          <Detail icon="location-outline" text={slot.location} />
          <Detail icon="calendar-outline" text={dates} />
          <Detail icon="document-text-outline" text={slot.notes} />
        </View>
        <HeadcountMeter slot={slot} isDetailed />
      </Card>
      {slot.plannedChanges.map((change) => (
        <PlannedChange key={change.effectiveDate} change={change} />
      ))}
      {slot.isEnded && <Notice icon="flag" accent="slate" message={t('classes.end.ended')} />}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  details: { gap: 6 },
  detail: { flexDirection: 'row', gap: 8 },
  flexible: { flex: 1 },
});

import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useConfirmation } from '../../hooks/feedback';
import { useCancelSession, useSessionListFormatter } from '../../hooks/sessions';
import { useTranslation } from '../../hooks/translation';
import { capitalizeText, joinDetails } from '../../utils/text';
import { RollStatusBadge } from '../sessions/RollStatusBadge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { ListRow } from '../ui/ListRow';

export function OverdueSessionCard({ session }) {
  const { t, formatDate } = useTranslation();
  const confirm = useConfirmation();
  const cancelSession = useCancelSession();
  const formatSessionList = useSessionListFormatter();
  const name = formatSessionList([session]);
  const takeLabel = t(
    session.rollStatus === 'inProgress' ? 'today.continueRoll' : 'today.takeRoll',
  );
  const cancelLabel = t('today.overdue.cancel');

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      icon: 'close-circle',
      accent: 'amber',
      title: t('today.overdue.cancelTitle'),
      message: `${name}\n\n${t('today.overdue.cancelMessage')}`,
      confirmLabel: t('roll.cancel'),
      cancelLabel: t('classes.offTimetable.keep', { count: 1 }),
    });
    if (isConfirmed) await cancelSession({ sessionKey: session.key });
  }

  return (
    <Card accent={session.colour} edgeSide="left" style={styles.card}>
      <ListRow
        title={session.activityName}
        titleWeight="semibold"
        subtitle={joinDetails(
          capitalizeText(formatDate(session.date, 'dayShort')),
          session.startTime,
          t('today.enrolled', { count: session.memberCount }),
        )}
        trailing={<RollStatusBadge rollStatus={session.rollStatus} />}
      />
      <View style={styles.actions}>
        <Columns gap={8}>
          <Button
            variant="secondary"
            label={cancelLabel}
            aria-label={`${cancelLabel}, ${name}`}
            onPress={confirmCancellation}
          />
          <Button
            label={takeLabel}
            aria-label={`${takeLabel}, ${name}`}
            onPress={() => router.navigate(`/roll/${session.key}`)}
          />
        </Columns>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 0, paddingTop: 4 },
  actions: { paddingHorizontal: 14 },
});

import { StyleSheet, View } from 'react-native';
import { ATTENDANCE_STATUSES } from '../../config/attendance';
import { useTranslation } from '../../hooks/translation';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Text } from '../ui/Text';
import { StatusMark } from './StatusMark';

export function RegisterLegend() {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      <View style={styles.entries}>
        {ATTENDANCE_STATUSES.map((status) => (
          <View key={status} style={styles.entry}>
            <StatusMark status={status} size={24} />
            <Text variant="caption">{t(`common.statusShort.${status}`)}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption" colour="secondary">
        {t('stats.register.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 12, padding: SCREEN_MARGIN },
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const GOOD_PERCENTAGE = 80;
const FAIR_PERCENTAGE = 60;

function getRateAccent(percentage) {
  if (percentage >= GOOD_PERCENTAGE) return 'green';
  return percentage >= FAIR_PERCENTAGE ? 'amber' : 'red';
}

/** A rate as a figure, after a decorative bar. A null `percentage` shows a dash. */
export function RateBar({ percentage }) {
  const { formatPercentage } = useTranslation();
  const { isNarrow } = useLayout();
  const segments = [{ accent: getRateAccent(percentage), value: percentage ?? 0 }];
  return (
    <View style={isNarrow ? styles.stacked : styles.inline}>
      <View aria-hidden style={styles.bar}>
        <ProgressBar segments={segments} total={100} isAnimated={false} />
      </View>
      <Text weight="semibold" align="right" style={styles.figure}>
        {formatPercentage(percentage)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  stacked: { flexDirection: 'column-reverse', gap: 2 },
  bar: { width: 54 },
  figure: { minWidth: 54, fontVariant: ['tabular-nums'] },
});

import { View } from 'react-native';
import { createStyleHook } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { HEIGHTS, RADII } from '../../theme/metrics';

const ROW_OPACITIES = [0.8, 0.6, 0.4, 0.2];

/** Placeholder rows. */
export function Skeleton() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  rows: { gap: 10 },
  row: { height: HEIGHTS.rollRow, borderRadius: RADII.control, backgroundColor: colours.border },
}));

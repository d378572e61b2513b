import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/translation';
import { MAX_WIDTHS } from '../../theme/metrics';
import { Button } from './Button';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

/** An icon square, a title and one sentence. `children` are the buttons for the next action. */
export function EmptyState({ icon, accent, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconSquare icon={icon} accent={accent} size={64} />
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text colour="secondary" align="center">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** `children` are further buttons. */
export function NoMatchState({ onClear, children }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      accent="slate"
      title={t('common.noMatch.title')}
      message={t('common.noMatch.message')}
    >
      {children}
      <Button variant="secondary" label={t('common.actions.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    width: '100%',
    maxWidth: MAX_WIDTHS.dialog,
    paddingVertical: 24,
  },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: 16 },
});

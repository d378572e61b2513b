import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { MAX_WIDTHS } from '../../theme/metrics';
import { Button } from './Button';
import { ButtonStack } from './ButtonStack';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

/** An icon square, a title and one sentence. `children` are the buttons for the next action. */
export function EmptyState({ icon, accent, title, message, children }) {
  const { isCompact } = useLayout();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <IconSquare icon={icon} accent={accent} size={isCompact ? 44 : 64} />
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text colour="secondary" align="center">
        {message}
      </Text>
      {children && (
        <ButtonStack style={[styles.actions, isCompact && styles.compactActions]}>
          {children}
        </ButtonStack>
      )}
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
  compactContainer: { gap: 6, maxWidth: MAX_WIDTHS.form, paddingVertical: 0 },
  actions: { alignSelf: 'stretch', marginTop: 16 },
  compactActions: { marginTop: 6 },
});

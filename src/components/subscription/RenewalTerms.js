import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStoreName } from '../../hooks/subscription';
import { useTranslation } from '../../hooks/translation';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const LINKS = [
  { labelKey: 'subscription.actions.terms', path: '/settings/terms' },
  { labelKey: 'settings.privacy.title', path: '/settings/privacy' },
];

/** The disclosure and the links that both stores require beside a subscription's price. */
export function RenewalTerms() {
  const { t } = useTranslation();
  const store = useStoreName();
  return (
    <>
      <Text variant="label" weight="regular" colour="secondary" align="center">
        {t('subscription.plan.renewal', { store })}
      </Text>
      <View style={styles.links}>
        {LINKS.map(({ labelKey, path }) => (
          <Button
            key={path}
            role="link"
            variant="link"
            label={t(labelKey)}
            onPress={() => router.navigate(path)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 28 },
});

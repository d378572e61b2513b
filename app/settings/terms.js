import { StyleSheet, View } from 'react-native';
import { Card } from '../../src/components/ui/Card';
import { Header } from '../../src/components/ui/Header';
import { IconSquare } from '../../src/components/ui/IconSquare';
import { Screen } from '../../src/components/ui/Screen';
import { Text } from '../../src/components/ui/Text';
import { ENTITLEMENT_GRACE_DAYS, FREE_MEMBER_LIMIT } from '../../src/config/subscription';
import { useStoreName } from '../../src/hooks/subscription';
import { useTranslation } from '../../src/hooks/translation';
import { MAX_WIDTHS } from '../../src/theme/metrics';

const SECTIONS = [
  { name: 'plan', icon: 'people', accent: 'blue' },
  { name: 'payment', icon: 'card', accent: 'indigo' },
  { name: 'cancellation', icon: 'close-circle', accent: 'amber' },
  { name: 'expiry', icon: 'folder-open', accent: 'green' },
  { name: 'offline', icon: 'cloud-offline', accent: 'sky' },
  { name: 'records', icon: 'shield-checkmark', accent: 'teal' },
  { name: 'licence', icon: 'document-text', accent: 'slate' },
];

export default function TermsRoute() {
  const { t } = useTranslation();
  const store = useStoreName();
  const params = { store, limit: FREE_MEMBER_LIMIT, dayCount: ENTITLEMENT_GRACE_DAYS };
  return (
    <Screen maxWidth={MAX_WIDTHS.form} header={<Header title={t('subscription.terms.title')} />}>
      {SECTIONS.map(({ name, icon, accent }) => (
        <Card key={name}>
          <View style={styles.heading}>
            <IconSquare icon={icon} accent={accent} />
            <Text variant="heading" role="heading" style={styles.title}>
              {t(`subscription.terms.${name}.title`)}
            </Text>
          </View>
          <Text colour="secondary">{t(`subscription.terms.${name}.body`, params)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});

import { PreferencesSection } from '../../src/components/settings/PreferencesSection';
import { SecuritySection } from '../../src/components/settings/SecuritySection';
import {
  AboutSection,
  DataSection,
  RegisterSection,
} from '../../src/components/settings/SettingsSections';
import { SubscriptionCard } from '../../src/components/subscription/SubscriptionCard';
import { Header } from '../../src/components/ui/Header';
import { Screen } from '../../src/components/ui/Screen';
import { useSettings } from '../../src/hooks/settings';
import { useTranslation } from '../../src/hooks/translation';
import { MAX_WIDTHS } from '../../src/theme/metrics';

export default function SettingsRoute() {
  const { t } = useTranslation();
  const { data: settings } = useSettings();
  return (
    <Screen
      maxWidth={MAX_WIDTHS.form}
      header={<Header icon="settings" accent="slate" title={t('common.tabs.settings')} />}
    >
      <SubscriptionCard />
      <RegisterSection />
      <SecuritySection settings={settings} />
      <DataSection />
      <PreferencesSection settings={settings} />
      <AboutSection />
    </Screen>
  );
}

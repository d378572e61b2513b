import { PreferencesSection } from '../../src/components/settings/PreferencesSection';
import { Header } from '../../src/components/ui/Header';
import { QueryState } from '../../src/components/ui/QueryState';
import { Screen } from '../../src/components/ui/Screen';
import { useSettings } from '../../src/hooks/settings';
import { useTranslation } from '../../src/hooks/translation';
import { MAX_WIDTHS } from '../../src/theme/metrics';

export default function SettingsRoute() {
  const { t } = useTranslation();
  const settingsQuery = useSettings();
  return (
    <Screen
      maxWidth={MAX_WIDTHS.form}
      header={<Header icon="settings" accent="slate" title={t('common.tabs.settings')} />}
    >
      <QueryState query={settingsQuery}>
        {(settings) => <PreferencesSection settings={settings} />}
      </QueryState>
    </Screen>
  );
}

import { router } from 'expo-router';
import { PresetCard } from '../../src/components/reports/PresetCard';
import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Header } from '../../src/components/ui/Header';
import { QueryState } from '../../src/components/ui/QueryState';
import { Screen } from '../../src/components/ui/Screen';
import { useFilterOptions } from '../../src/hooks/reportDraft';
import { usePresets } from '../../src/hooks/reportPresets';
import { useTranslation } from '../../src/hooks/translation';
import { MAX_WIDTHS } from '../../src/theme/metrics';

function NoPresets() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bookmark"
      accent="sky"
      title={t('stats.presets.empty.title')}
      message={t('stats.presets.empty.message')}
    >
      <Button label={t('stats.report.title')} onPress={() => router.dismissTo('/stats/report')} />
    </EmptyState>
  );
}

function PresetCards({ presets }) {
  const optionsQuery = useFilterOptions(presets.map((preset) => preset.filters));
  return (
    <QueryState query={optionsQuery}>
      {(options) =>
        presets.map((preset) => <PresetCard key={preset.id} preset={preset} options={options} />)
      }
    </QueryState>
  );
}

export default function PresetsRoute() {
  const { t } = useTranslation();
  const presetsQuery = usePresets();
  return (
    <Screen header={<Header title={t('stats.presets.title')} />} maxWidth={MAX_WIDTHS.form}>
      <QueryState query={presetsQuery}>
        {(presets) => (presets.length > 0 ? <PresetCards presets={presets} /> : <NoPresets />)}
      </QueryState>
    </Screen>
  );
}

import { Header } from '../../src/components/ui/Header';
import { Screen } from '../../src/components/ui/Screen';
import { useTranslation } from '../../src/hooks/translation';

export default function StatsRoute() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header icon="stats-chart" accent="sky" title={t('common.tabs.stats')} />} />
  );
}

import { StatsScreen } from '../../src/components/stats/StatsScreen';

export default function StatsRoute() {
  return <StatsScreen />;
}

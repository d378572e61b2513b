import { ReportScreen } from '../../src/components/reports/ReportScreen';

export default function ReportRoute() {
  return <ReportScreen />;
}

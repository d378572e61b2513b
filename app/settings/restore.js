import { RestoreScreen } from '../../src/components/backup/RestoreScreen';

export default function RestoreRoute() {
  return <RestoreScreen />;
}

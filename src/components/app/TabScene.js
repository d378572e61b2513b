import { useLayout } from '../../hooks/theme';
import { ConsumedInset } from '../ui/ConsumedInset';

/** Wraps a tab's screen, one safe-area edge of which the tab bar covers. */
export function TabScene({ children }) {
  const { hasRail } = useLayout();
  return <ConsumedInset edge={hasRail ? 'left' : 'bottom'}>{children}</ConsumedInset>;
}

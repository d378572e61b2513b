import { MAX_WIDTHS } from '../../theme/metrics';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

/** A form-width screen under Settings. Outside the router it needs `onClose`. */
export function SettingsPage({ title, subtitle, onClose, footer, children }) {
  return (
    <Screen
      maxWidth={MAX_WIDTHS.form}
      header={<Header title={title} subtitle={subtitle} onClose={onClose} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}

import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/announcement';
import { useTranslation } from '../../hooks/translation';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Notice } from '../ui/Notice';

export function SourceErrorNotice({ error }) {
  const { t } = useTranslation();
  const { key, params } = getErrorMessage(error, 'rosterImport.errors.unreadable');
  const message = t(key, params);
  useAnnouncement(message);
  return (
    <View role="alert">
      <Notice icon="alert-circle" accent="red" message={message} />
    </View>
  );
}

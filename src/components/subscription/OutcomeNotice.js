import { useAnnouncement } from '../../hooks/announcement';
import { useTranslation } from '../../hooks/translation';
import { Notice } from '../ui/Notice';

const APPEARANCE_BY_OUTCOME = {
  cancelled: { icon: 'information-circle', accent: 'slate' },
  failed: { icon: 'alert-circle', accent: 'red' },
  pending: { icon: 'time', accent: 'amber' },
  unreachable: { icon: 'cloud-offline', accent: 'amber' },
  nothingToRestore: { icon: 'information-circle', accent: 'slate' },
  restored: { icon: 'checkmark-circle', accent: 'green' },
};

/** Shows and announces the `outcome` of a store call. */
export function OutcomeNotice({ outcome }) {
  const message = useTranslation().t(`subscription.outcomes.${outcome}`);
  useAnnouncement(message);

  return <Notice message={message} {...APPEARANCE_BY_OUTCOME[outcome]} />;
}

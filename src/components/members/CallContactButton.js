import { useCallPhone, useCallTargets } from '../../hooks/emergencyContacts';
import { useTranslation } from '../../hooks/translation';
import { IconButton } from '../ui/IconButton';

/** Calls the first emergency contact of `member`, or else the member. Hidden without a number. */
export function CallContactButton({ member }) {
  const { t } = useTranslation();
  const [target] = useCallTargets(member.id);
  const callPhone = useCallPhone();
  if (!target) return null;
  return (
    <IconButton
      icon="call-outline"
      label={t('members.call.action', { name: target.name })}
      onPress={() => callPhone(target)}
    />
  );
}

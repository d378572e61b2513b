import { useCallPhone } from '../../../hooks/emergencyContacts';
import { useTranslation } from '../../../hooks/translation';
import { listProfileFields } from '../../../i18n/memberProfile';
import { formatFullName } from '../../../utils/text';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { DetailSection } from './DetailSection';

const ICON_BY_FIELD = {
  birthDate: 'gift-outline',
  sex: 'person-outline',
  licenceNo: 'id-card-outline',
  phone: 'call-outline',
  email: 'mail-outline',
  address: 'home-outline',
  category: 'pricetag-outline',
  groups: 'people-outline',
  notes: 'document-text-outline',
};

export function ProfileSection({ member }) {
  const translator = useTranslation();
  const { t } = translator;
  const callPhone = useCallPhone();
  const name = formatFullName(member);
  const callProps = {
    accessibilityHint: t('members.call.action', { name }),
    onPress: () => callPhone({ name, phone: member.phone }),
  };
  return (
    <DetailSection title={t('members.profile.title')} emptyMessage={t('members.profile.empty')}>
      {listProfileFields(translator, member).map((field) => (
        <ListRow
          key={field.name}
          leading={<Icon name={ICON_BY_FIELD[field.name]} colour="secondary" />}
          title={field.text}
          subtitle={field.label}
          {...(field.name === 'phone' && callProps)}
        />
      ))}
    </DetailSection>
  );
}

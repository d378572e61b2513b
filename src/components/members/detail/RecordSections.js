import { router } from 'expo-router';
import { useToday } from '../../../hooks/clock';
import { useCallPhone } from '../../../hooks/emergencyContacts';
import { useTranslation } from '../../../hooks/translation';
import { getExemptionPhase } from '../../../utils/memberDates';
import { joinDetails } from '../../../utils/text';
import { Badge } from '../../ui/Badge';
import { IconSquare } from '../../ui/IconSquare';
import { ListRow } from '../../ui/ListRow';
import { RowWithButtons } from '../../ui/RowWithButtons';
import { Touchable } from '../../ui/Touchable';
import { DetailSection } from './DetailSection';

export const EXEMPTION_ACCENTS = { full: 'violet', partial: 'amber' };

// In display order.
const PHASE_ACCENTS = { current: 'violet', upcoming: 'blue', past: 'slate' };

/** `routeName` is exemption, contact or observation. Without an `id` the form adds a record. */
function openRecordForm(routeName, { memberId, id }) {
  router.navigate(`/members/${memberId}/${routeName}${id ? `?recordId=${id}` : ''}`);
}

function RecordSection({ member, routeName, textKey, children }) {
  const { t } = useTranslation();
  const action = {
    label: t('common.actions.add'),
    'aria-label': t(`${textKey}.add`),
    onPress: () => openRecordForm(routeName, { memberId: member.id }),
  };
  return (
    <DetailSection
      title={t(`${textKey}.title`)}
      action={action}
      emptyMessage={t(`${textKey}.empty`)}
    >
      {children}
    </DetailSection>
  );
}

export function ExemptionRow({ exemption, ...rowProps }) {
  const { t, formatDateRange } = useTranslation();
  return (
    <ListRow
      accent={EXEMPTION_ACCENTS[exemption.scope]}
      title={t(`members.exemptions.${exemption.scope}.title`)}
      titleWeight="semibold"
      subtitle={joinDetails(formatDateRange(exemption), exemption.note)}
      onPress={() => openRecordForm('exemption', exemption)}
      {...rowProps}
    />
  );
}

export function ExemptionsSection({ member }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <RecordSection member={member} routeName="exemption" textKey="members.exemptions">
      {Object.entries(PHASE_ACCENTS).flatMap(([phase, accent]) =>
        member.exemptions
          .filter((exemption) => getExemptionPhase(exemption, today) === phase)
          .map((exemption) => (
            <ExemptionRow
              key={exemption.id}
              exemption={exemption}
              trailing={<Badge label={t(`members.exemptions.phases.${phase}`)} accent={accent} />}
            />
          )),
      )}
    </RecordSection>
  );
}

function ContactRow({ contact }) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const callButton = (
    <Touchable
      label={t('members.call.action', { name: contact.name })}
      onPress={() => callPhone(contact)}
    >
      <IconSquare icon="call" accent="green" size={44} />
    </Touchable>
  );
  return (
    <RowWithButtons buttons={callButton}>
      <ListRow
        title={contact.name}
        titleWeight="semibold"
        subtitle={joinDetails(contact.relation, contact.phone)}
        hasChevron={false}
        accessibilityHint={t('members.contacts.edit')}
        onPress={() => openRecordForm('contact', contact)}
      />
    </RowWithButtons>
  );
}

export function ContactsSection({ member }) {
  return (
    <RecordSection member={member} routeName="contact" textKey="members.contacts">
      {member.contacts.map((contact) => (
        <ContactRow key={contact.id} contact={contact} />
      ))}
    </RecordSection>
  );
}

export function ObservationsSection({ member }) {
  const { formatDate } = useTranslation();
  return (
    <RecordSection member={member} routeName="observation" textKey="members.observations">
      {member.observations.map((observation) => (
        <ListRow
          key={observation.id}
          title={observation.text}
          subtitle={formatDate(observation.date)}
          onPress={() => openRecordForm('observation', observation)}
        />
      ))}
    </RecordSection>
  );
}

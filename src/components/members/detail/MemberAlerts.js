import { useToday } from '../../../hooks/clock';
import { useTranslation } from '../../../hooks/translation';
import { isDateInRange } from '../../../utils/dates';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { ExemptionRow, EXEMPTION_ACCENTS } from './RecordSections';

/** What the leader must see first: archiving, the medical alert and today's exemptions. */
export function MemberAlerts({ member, onUnarchive }) {
  const { t } = useTranslation();
  const today = useToday();
  const currentExemptions = member.exemptions.filter((range) => isDateInRange(today, range));
  return (
    <>
      {member.archived && (
        <RowGroup accent="slate" isTinted>
          <ListRow
            icon="archive"
            accent="slate"
            title={t('members.archived.title')}
            titleWeight="semibold"
            subtitle={t('members.archived.message')}
            trailing={
              <Button variant="link" label={t('members.unarchive')} onPress={onUnarchive} />
            }
          />
        </RowGroup>
      )}
      {member.medicalAlert ? (
        <RowGroup accent="red" isTinted>
          <ListRow
            icon="warning"
            accent="red"
            title={member.medicalAlert}
            titleWeight="semibold"
            subtitle={t('members.fields.medicalAlert')}
          />
        </RowGroup>
      ) : null}
      {currentExemptions.map((exemption) => (
        <RowGroup key={exemption.id} accent={EXEMPTION_ACCENTS[exemption.scope]} isTinted>
          <ExemptionRow exemption={exemption} icon="medkit" />
        </RowGroup>
      ))}
    </>
  );
}

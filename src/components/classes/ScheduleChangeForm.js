import { useWatch } from 'react-hook-form';
import { useChangeSchedule, useClassNameFormatter } from '../../hooks/classes';
import { useToday } from '../../hooks/clock';
import { useCloseWithToast } from '../../hooks/closeWithToast';
import { useSchemaForm } from '../../hooks/forms';
import { useTranslation } from '../../hooks/translation';
import {
  applyScheduleChange,
  getScheduleOnDate,
  listScheduleChanges,
  pickSchedule,
} from '../../services/classes/schedules';
import { scheduleChangeSchema } from '../../services/schemas/classes';
import { getLaterDate } from '../../utils/dates';
import { DateTimeField } from '../form/DateTimeField';
import { FormScreen } from '../form/FormScreen';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SessionPreview } from './SessionPreview';
import { ScheduleFields } from './SlotFields';

function ChangePreview({ slot }) {
  const { t, formatDate } = useTranslation();
  const [schedule, effectiveDate] = useWatch({ name: ['slot', 'effectiveDate'] });
  return (
    <>
      <SessionPreview
        slot={applyScheduleChange(slot, schedule, effectiveDate)}
        startDate={effectiveDate}
      />
      {listScheduleChanges(slot, effectiveDate).map((change) => (
        <Notice
          key={change.effectiveDate}
          icon="warning"
          accent="amber"
          message={t('classes.schedule.replaces', { date: formatDate(change.effectiveDate) })}
        />
      ))}
    </>
  );
}

/** `slot` is from getSlot, with its `earlierSchedules`. */
export function ScheduleChangeForm({ slot }) {
  const { t } = useTranslation();
  const today = useToday();
  const formatClassName = useClassNameFormatter();
  const changeSchedule = useChangeSchedule();
  const closeWithToast = useCloseWithToast('classes.schedule.done');
  const effectiveDate = getLaterDate(slot.fromDate, today);
  const schedule = pickSchedule(getScheduleOnDate(slot, effectiveDate));
  const form = useSchemaForm(scheduleChangeSchema, { slot: schedule, effectiveDate });
  return (
    <FormScreen
      title={t('classes.schedule.title')}
      subtitle={formatClassName({ ...slot, ...schedule })}
      form={form}
      onSave={(values) => changeSchedule({ slotId: slot.id, ...values })}
      onSaved={closeWithToast}
    >
      <Card>
        <ScheduleFields />
      </Card>
      <Card>
        <DateTimeField
          name="effectiveDate"
          label={t('classes.schedule.effectiveDate')}
          hint={t('classes.schedule.hint')}
          isRequired
        />
        <ChangePreview slot={slot} />
      </Card>
    </FormScreen>
  );
}

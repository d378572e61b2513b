import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from '../../hooks/translation';
import { getWeekday, WEEKDAYS } from '../../utils/dates';
import { DateTimeField } from '../form/DateTimeField';
import { Field, FieldRow } from '../form/Field';
import { SelectField } from '../form/SelectField';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SessionPreview } from './SessionPreview';
import { TimeAndLocationFields } from './TimeAndLocationFields';

/** Returns the times and location of `slot`, or the defaults when there is none. */
export function getDefaultTimeAndLocation(slot = { startTime: '17:00', endTime: '18:00' }) {
  return { startTime: slot.startTime, endTime: slot.endTime, location: slot.location ?? '' };
}

/** Returns a new slot's form values: weekly from `today`, at the time and location of `otherSlot`. */
export function createSlotDefaults(today, otherSlot) {
  return {
    weekday: getWeekday(today),
    intervalWeeks: 1,
    ...getDefaultTimeAndLocation(otherSlot),
    fromDate: today,
    toDate: null,
  };
}

function IntervalField() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'slot.intervalWeeks' });
  const label = t('classes.fields.intervalWeeks');
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={[1, 2].map((value) => ({ value, label: t(`classes.intervals.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function ScheduleFields() {
  const { t, formatWeekday } = useTranslation();
  return (
    <>
      <SelectField
        name="slot.weekday"
        label={t('classes.fields.weekday')}
        options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
        isRequired
      />
      <TimeAndLocationFields prefix="slot." />
      <IntervalField />
    </>
  );
}

export function SlotDateFields() {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <DateTimeField name="slot.fromDate" label={t('classes.fields.fromDate')} isRequired />
      <DateTimeField
        name="slot.toDate"
        label={t('classes.fields.toDate')}
        placeholder={t('classes.fields.noEnd')}
      />
    </FieldRow>
  );
}

/** Every field of a new slot, with the dates of its first sessions. */
export function NewSlotCard() {
  const slot = useWatch({ name: 'slot' });
  return (
    <Card>
      <ScheduleFields />
      <SlotDateFields />
      <SessionPreview slot={{ ...slot, earlierSchedules: [] }} startDate={slot.fromDate} />
    </Card>
  );
}

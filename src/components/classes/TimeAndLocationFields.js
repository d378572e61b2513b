import { useFormContext } from 'react-hook-form';
import { useTranslation } from '../../hooks/translation';
import { shiftEndTime } from '../../utils/times';
import { DateTimeField } from '../form/DateTimeField';
import { FieldRow } from '../form/Field';
import { TextField } from '../form/TextField';

/** The fields startTime, endTime and location, under `prefix`. A new start keeps the duration. */
export function TimeAndLocationFields({ prefix = '' }) {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const startTimeName = `${prefix}startTime`;
  const endTimeName = `${prefix}endTime`;

  function moveTimeRange(newStartTime, startTime) {
    const endTime = shiftEndTime({ startTime, endTime: getValues(endTimeName) }, newStartTime);
    setValue(startTimeName, newStartTime);
    setValue(endTimeName, endTime, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FieldRow>
        <DateTimeField
          name={startTimeName}
          mode="time"
          label={t('classes.fields.startTime')}
          onValueChange={moveTimeRange}
          isRequired
        />
        <DateTimeField
          name={endTimeName}
          mode="time"
          label={t('classes.fields.endTime')}
          isRequired
        />
      </FieldRow>
      <TextField
        name={`${prefix}location`}
        label={t('classes.fields.location')}
        placeholder={t('classes.fields.locationExample')}
      />
    </>
  );
}

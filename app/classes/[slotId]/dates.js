import { useLocalSearchParams } from 'expo-router';
import { SlotDateFields } from '../../../src/components/classes/SlotFields';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { Card } from '../../../src/components/ui/Card';
import { Notice } from '../../../src/components/ui/Notice';
import { QueryScreen } from '../../../src/components/ui/QueryState';
import { useChangeSlotDates, useClass, useClassNameFormatter } from '../../../src/hooks/classes';
import { useCloseWithToast } from '../../../src/hooks/closeWithToast';
import { useSchemaForm } from '../../../src/hooks/forms';
import { useTranslation } from '../../../src/hooks/translation';
import { slotDatesSchema } from '../../../src/services/schemas/classes';

function SlotDatesForm({ slot }) {
  const { id, fromDate, toDate } = slot;
  const { t } = useTranslation();
  const formatClassName = useClassNameFormatter();
  const changeSlotDates = useChangeSlotDates();
  const closeWithToast = useCloseWithToast('classes.dates.done');
  const form = useSchemaForm(slotDatesSchema, { slot: { fromDate, toDate } });
  return (
    <FormScreen
      title={t('classes.dates.title')}
      subtitle={formatClassName(slot)}
      form={form}
      onSave={(values) => changeSlotDates({ slotId: id, ...values })}
      onSaved={closeWithToast}
    >
      <Card>
        <SlotDateFields />
      </Card>
      <Notice message={t('classes.dates.notice')} />
    </FormScreen>
  );
}

export default function SlotDatesRoute() {
  const classQuery = useClass(useLocalSearchParams().slotId);
  return <QueryScreen query={classQuery}>{(slot) => <SlotDatesForm slot={slot} />}</QueryScreen>;
}

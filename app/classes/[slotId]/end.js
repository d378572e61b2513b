import { useLocalSearchParams } from 'expo-router';
import { SlotEndForm } from '../../../src/components/classes/SlotEndForm';
import { QueryScreen } from '../../../src/components/ui/QueryState';
import { useClass, useClassNameFormatter } from '../../../src/hooks/classes';
import { useTranslation } from '../../../src/hooks/translation';

export default function EndClassRoute() {
  const { t } = useTranslation();
  const formatClassName = useClassNameFormatter();
  const classQuery = useClass(useLocalSearchParams().slotId);
  return (
    <QueryScreen query={classQuery}>
      {(slot) => (
        <SlotEndForm
          title={t('classes.end.slot')}
          subtitle={formatClassName(slot)}
          slots={[slot]}
        />
      )}
    </QueryScreen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { FirstClassPrompt } from '../../src/components/classes/FirstClassPrompt';
import { RegisterScreen } from '../../src/components/registerGrid/RegisterScreen';
import { Header } from '../../src/components/ui/Header';
import { QueryScreen } from '../../src/components/ui/QueryState';
import { Screen } from '../../src/components/ui/Screen';
import { useFilterOptions } from '../../src/hooks/reportDraft';
import { useTranslation } from '../../src/hooks/translation';

export default function RegisterRoute() {
  const { t } = useTranslation();
  const { slotId } = useLocalSearchParams();
  const optionsQuery = useFilterOptions();
  const title = t('stats.register.title');
  return (
    <QueryScreen query={optionsQuery} title={title}>
      {({ slotId: slots }) =>
        slots.length > 0 ? (
          <RegisterScreen key={slotId} slots={slots} initialSlotId={slotId ?? slots[0].id} />
        ) : (
          <Screen header={<Header title={title} />}>
            <FirstClassPrompt />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

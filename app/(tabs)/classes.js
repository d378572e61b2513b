import { router } from 'expo-router';
import { FirstClassPrompt } from '../../src/components/classes/FirstClassPrompt';
import { Header } from '../../src/components/ui/Header';
import { IconButton } from '../../src/components/ui/IconButton';
import { ListRow } from '../../src/components/ui/ListRow';
import { QueryState } from '../../src/components/ui/QueryState';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Screen } from '../../src/components/ui/Screen';
import { useClasses } from '../../src/hooks/classes';
import { useTranslation } from '../../src/hooks/translation';

export default function ClassesRoute() {
  const { t, formatSlotTime } = useTranslation();
  const classesQuery = useClasses();
  const newClassButton = (
    <IconButton
      isPrimary
      icon="add"
      label={t('classes.new')}
      onPress={() => router.navigate('/classes/new')}
    />
  );
  return (
    <Screen
      header={
        <Header
          icon="basketball"
          accent="indigo"
          title={t('common.tabs.classes')}
          actions={newClassButton}
        />
      }
    >
      <QueryState query={classesQuery}>
        {(classes) =>
          classes.length === 0 ? (
            <FirstClassPrompt />
          ) : (
            <RowGroup>
              {classes.map((slot) => (
                <ListRow
                  key={slot.id}
                  title={slot.activityName}
                  subtitle={formatSlotTime(slot)}
                  value={slot.enrolledCount}
                  onPress={() => router.navigate(`/classes/${slot.id}/enrol`)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
    </Screen>
  );
}

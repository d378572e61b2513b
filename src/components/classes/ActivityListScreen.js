import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from '../../hooks/translation';
import { joinDetails } from '../../utils/text';
import { CardList } from '../ui/CardList';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { ActivityCard } from './ActivityCard';
import { ActivityMenu } from './ActivityMenu';
import { FirstClassPrompt } from './FirstClassPrompt';

function describeCounts(t, activities = []) {
  if (activities.length === 0) return undefined;
  return joinDetails(
    t('classes.activityCount', { count: activities.length }),
    t('classes.slotCount', { count: activities.flatMap((activity) => activity.slots).length }),
  );
}

export function ActivityListScreen({ activitiesQuery, selectedSlotId, onOpenClass }) {
  const { t } = useTranslation();
  const [menuActivity, setMenuActivity] = useState(null);
  const header = (
    <Header
      icon="basketball"
      accent="indigo"
      title={t('common.tabs.classes')}
      subtitle={describeCounts(t, activitiesQuery.data)}
      actions={
        <IconButton
          isPrimary
          icon="add"
          label={t('classes.new')}
          onPress={() => router.navigate('/classes/new')}
        />
      }
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      <QueryState query={activitiesQuery} hasMargin>
        {(activities) => (
          <CardList
            items={activities}
            ListEmptyComponent={<FirstClassPrompt />}
            renderCard={(activity) => (
              <ActivityCard
                activity={activity}
                selectedSlotId={selectedSlotId}
                onOpenClass={onOpenClass}
                onOpenMenu={() => setMenuActivity(activity)}
              />
            )}
          />
        )}
      </QueryState>
      {menuActivity && (
        <ActivityMenu activity={menuActivity} onClose={() => setMenuActivity(null)} />
      )}
    </Screen>
  );
}

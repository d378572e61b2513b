import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClass } from '../../hooks/classes';
import { useToday } from '../../hooks/clock';
import { useTranslation } from '../../hooks/translation';
import { joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { QueryScreen } from '../ui/QueryState';
import { RowList } from '../ui/RowList';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ClassMemberMenu } from './ClassMemberMenu';
import { ClassMemberRow } from './ClassMemberRow';
import { ClassMenu } from './ClassMenu';
import { ClassSessions } from './ClassSessions';
import { ClassSummary } from './ClassSummary';

const VIEWS = ['members', 'sessions'];

function LoadedClass({ slot }) {
  const { t, formatSlotTime } = useTranslation();
  const today = useToday();
  const [view, setView] = useState('members');
  const [menuMember, setMenuMember] = useState(null);

  const header = (
    <Header
      title={slot.activityName}
      subtitle={joinDetails(formatSlotTime(slot), slot.location)}
      actions={<ClassMenu slot={slot} />}
    />
  );
  const footer = !slot.isEnded && (
    <Button
      icon="person-add-outline"
      label={t('classes.enrol.title')}
      onPress={() => router.navigate(`/classes/${slot.id}/enrol`)}
    />
  );
  const listHeader = (
    <View style={styles.listHeader}>
      <ClassSummary slot={slot} />
      <SegmentedControl
        label={t('classes.views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`classes.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'sessions' && <ClassSessions slotId={slot.id} />}
      {view === 'members' && slot.members.length === 0 && (
        <EmptyState
          icon="people"
          accent="blue"
          title={t('classes.noMembers.title')}
          message={t('classes.noMembers.message')}
        />
      )}
    </View>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <RowList
        items={view === 'members' ? slot.members : []}
        ListHeaderComponent={listHeader}
        renderRow={(member) => (
          <ClassMemberRow member={member} today={today} onPress={() => setMenuMember(member)} />
        )}
      />
      {menuMember && <ClassMemberMenu member={menuMember} onClose={() => setMenuMember(null)} />}
    </Screen>
  );
}

export function ClassScreen({ slotId }) {
  const classQuery = useClass(slotId);
  return <QueryScreen query={classQuery}>{(slot) => <LoadedClass slot={slot} />}</QueryScreen>;
}

const styles = StyleSheet.create({ listHeader: { gap: 16, paddingBottom: 16 } });

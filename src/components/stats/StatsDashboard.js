import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/theme';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { DeletedFilterNotices } from '../reports/DeletedFilterNotices';
import { AbsenceStreaks } from './AbsenceStreaks';
import { ClassComparison } from './ClassComparison';
import { MemberTable } from './MemberTable';
import { RateCard } from './RateCard';
import { UncountedRollsCard } from './UncountedRollsCard';

/** The overview, then the member table; side by side in a wide window. `children` follow the rate. */
export function StatsDashboard({ scope, breakdown, reportQuery, children }) {
  const { isSplit } = useLayout();
  const overview = (
    <View style={styles.overview}>
      <DeletedFilterNotices />
      <RateCard breakdown={breakdown} />
      {children}
      <UncountedRollsCard scope={scope} />
      <AbsenceStreaks scope={scope} />
      <ClassComparison classes={breakdown.classes} />
    </View>
  );
  return (
    <View style={styles.panes}>
      {isSplit && (
        <ScrollView style={styles.pane} contentContainerStyle={styles.overviewPane}>
          {overview}
        </ScrollView>
      )}
      <View style={styles.pane}>
        <MemberTable reportQuery={reportQuery} header={!isSplit && overview} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  overviewPane: { paddingTop: SCREEN_MARGIN, paddingLeft: SCREEN_MARGIN },
  overview: { gap: 16, paddingBottom: 16 },
});

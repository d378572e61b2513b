import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/translation';
import { calculateAttendanceRate } from '../../utils/attendanceRate';
import { ATTENDANCE_ORDERS, sortByAttendance } from '../../utils/attendanceOrders';
import { formatFullName, joinDetails } from '../../utils/text';
import { MemberName } from '../members/MemberName';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import { QueryState } from '../ui/QueryState';
import { RowList } from '../ui/RowList';
import { Section } from '../ui/Section';
import { RateBar } from './RateBar';

/** The subtitle adds the count that the table is sorted by. */
function MemberRateRow({ member, order }) {
  const { t, formatPercentage } = useTranslation();
  const { late, absent_unjustified: unjustified } = member.countsByStatus;
  const rate = calculateAttendanceRate(member.countsByStatus);
  const subtitle = joinDetails(
    t('stats.attendedOfExpected', rate),
    order === 'mostUnjustified' && t('stats.members.unjustified', { count: unjustified }),
    order === 'mostLate' && t('stats.members.late', { count: late }),
  );
  return (
    <ListRow
      label={[formatFullName(member), formatPercentage(rate.percentage), subtitle].join(', ')}
      leading={<Avatar member={member} size={36} />}
      title={<MemberName member={member} />}
      subtitle={subtitle}
      trailing={<RateBar percentage={rate.percentage} />}
      hasChevron={false}
      onPress={() => router.navigate(`/members/${member.id}`)}
    />
  );
}

/** The sortable, virtualised table of the report's members. `header` scrolls with it. */
export function MemberTable({ reportQuery, header }) {
  const { t } = useTranslation();
  const [order, setOrder] = useState('lowestRate');
  const [isSortOpen, setIsSortOpen] = useState(false);
  const members = reportQuery.data?.members;
  const sortedMembers = useMemo(() => sortByAttendance(members ?? [], order), [members, order]);
  const formatOrder = (name) => t(`stats.members.orders.${name}`);
  const sortAction = {
    label: formatOrder(order),
    'aria-label': `${t('stats.members.sort')}, ${formatOrder(order)}`,
    onPress: () => setIsSortOpen(true),
  };

  return (
    <>
      <RowList
        items={sortedMembers}
        renderRow={(member) => <MemberRateRow member={member} order={order} />}
        ListEmptyComponent={<QueryState query={reportQuery}>{() => null}</QueryState>}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <Section title={t('stats.members.title')} action={sortAction} />
          </View>
        }
      />
      {isSortOpen && (
        <OptionSheet
          title={t('stats.members.sort')}
          options={ATTENDANCE_ORDERS.map((value) => ({ value, label: formatOrder(value) }))}
          value={order}
          onChange={setOrder}
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 10 } });

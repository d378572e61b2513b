import { StyleSheet, View } from 'react-native';
import { MemberName } from '../members/MemberName';
import { Avatar } from '../ui/Avatar';
import { Notice } from '../ui/Notice';

export function StatusSheetHeader({ member }) {
  return (
    <>
      <View style={styles.row}>
        <Avatar member={member} />
        <View style={styles.name}>
          <MemberName member={member} role="heading" />
        </View>
      </View>
      {member.medicalAlert && <Notice icon="warning" accent="red" message={member.medicalAlert} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
});

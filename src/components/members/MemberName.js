import { StyleSheet, View } from 'react-native';
import { formatFullName } from '../../utils/text';
import { Text } from '../ui/Text';

export const LONG_NAME_LENGTH = 32;

/**
 * The first name, then the last name in bold, since lists are sorted by it. A long name gives each
 * its own truncated line, so that the first name never pushes the last name out of view.
 */
export function MemberName({ member, align, role }) {
  const { firstName, lastName } = member;
  const fullName = formatFullName(member);

  if (fullName.length <= LONG_NAME_LENGTH) {
    return (
      <Text align={align} role={role}>
        {firstName} <Text weight="semibold">{lastName}</Text>
      </Text>
    );
  }
  return (
    <View style={styles.lines}>
      <Text align={align} numberOfLines={1}>
        {firstName}
      </Text>
      <Text align={align} role={role} weight="semibold" numberOfLines={1}>
        {lastName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { alignSelf: 'stretch' } });

import { Text } from '../ui/Text';

/** The first name, then the last name in bold, since lists are sorted by it. */
export function MemberName({ member, ...textProps }) {
  return (
    <Text {...textProps}>
      {member.firstName} <Text weight="semibold">{member.lastName}</Text>
    </Text>
  );
}

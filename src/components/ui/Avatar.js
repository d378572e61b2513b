import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/photos';
import { useTheme } from '../../hooks/theme';
import { RADII } from '../../theme/metrics';
import { formatFullName, getInitial } from '../../utils/text';
import { Text } from './Text';

const AVATAR_ACCENTS = ['blue', 'amber', 'sky', 'indigo', 'green', 'teal'];

function pickAccent(name) {
  const codeSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_ACCENTS[codeSum % AVATAR_ACCENTS.length];
}

function Photo({ photoPath }) {
  const uri = usePhotoUri(photoPath);
  if (!uri) return null;
  // The default cache policy would write the decrypted photo to disk.
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      recyclingKey={photoPath}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The member's photo over their initials. */
export const Avatar = memo(function Avatar({ member, size = 44 }) {
  const accent = pickAccent(formatFullName(member));
  const backgroundColor = useTheme().accents[accent].tint;
  const textSize = { fontSize: size * 0.35, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text weight="bold" colour={accent} allowFontScaling={false} style={textSize}>
        {getInitial(member.firstName) + getInitial(member.lastName)}
      </Text>
      {member.photoPath ? <Photo photoPath={member.photoPath} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});

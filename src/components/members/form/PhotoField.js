import { Image } from 'expo-image';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { usePickPhoto, useRecoveredPhoto } from '../../../hooks/photos';
import { usePlatform } from '../../../hooks/services';
import { createStyleHook } from '../../../hooks/theme';
import { useTranslation } from '../../../hooks/translation';
import { toPhotoUri } from '../../../services/members/photos';
import { RADII } from '../../../theme/metrics';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const PREVIEW_SIZE = 72;
const ICON_BY_SOURCE = { camera: 'camera-outline', library: 'images-outline' };

function PhotoPreview({ jpegBase64 }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return jpegBase64 ? (
    <Image
      source={{ uri: toPhotoUri(jpegBase64) }}
      accessibilityLabel={t('members.photo.preview')}
      cachePolicy="none"
      style={styles.preview}
    />
  ) : (
    <View style={styles.preview}>
      <Icon name="person" size={36} colour="blue" />
    </View>
  );
}

function PhotoPrompt({ leading, message, ...buttonProps }) {
  const styles = useStyles();
  return (
    <Card accent="amber" isTinted aria-live="polite">
      <View style={styles.row}>
        {leading}
        <Text variant="caption" colour="amber" style={styles.flexible}>
          {message}
        </Text>
      </View>
      <Button variant="secondary" {...buttonProps} />
    </Card>
  );
}

function RecoveredPhotoPrompt({ onAccept }) {
  const { t } = useTranslation();
  const jpegBase64 = useRecoveredPhoto();
  const [isAccepted, setIsAccepted] = useState(false);

  function acceptPhoto() {
    setIsAccepted(true);
    onAccept(jpegBase64);
  }

  if (!jpegBase64 || isAccepted) return null;
  return (
    <PhotoPrompt
      leading={<PhotoPreview jpegBase64={jpegBase64} />}
      message={t('members.photo.recovered')}
      label={t('members.photo.useRecovered')}
      onPress={acceptPhoto}
    />
  );
}

/** The photo fields of the member form. A new photo stays in memory until the form is saved. */
export function PhotoField({ member }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { linking } = usePlatform();
  const pickPhoto = usePickPhoto();
  const { field: newPhotoField } = useController({ name: 'newPhotoBase64' });
  const { field: removalField } = useController({ name: 'isPhotoRemoved' });
  const [isDenied, setIsDenied] = useState(false);
  const newPhoto = newPhotoField.value;
  const hasStoredPhoto = Boolean(member?.photoPath);
  const isStoredPhotoShown = hasStoredPhoto && !removalField.value && !newPhoto;

  async function choosePhoto(source) {
    const { data } = await pickPhoto({ source });
    setIsDenied(data?.status === 'denied');
    if (data?.status === 'picked') newPhotoField.onChange(data.jpegBase64);
  }

  function removePhoto() {
    newPhotoField.onChange(null);
    removalField.onChange(hasStoredPhoto);
  }

  return (
    <>
      <View style={styles.row}>
        {isStoredPhotoShown ? (
          <Avatar member={member} size={PREVIEW_SIZE} />
        ) : (
          <PhotoPreview jpegBase64={newPhoto} />
        )}
        <View style={styles.flexible}>
          <Columns gap={8}>
            {Object.entries(ICON_BY_SOURCE).map(([source, icon]) => (
              <Button
                key={source}
                variant="secondary"
                icon={icon}
                label={t(`members.photo.${source}`)}
                onPress={() => choosePhoto(source)}
              />
            ))}
          </Columns>
          {newPhoto || isStoredPhotoShown ? (
            <Button variant="link" label={t('members.photo.remove')} onPress={removePhoto} />
          ) : null}
        </View>
      </View>
      {isDenied && (
        <PhotoPrompt
          message={t('members.photo.denied')}
          label={t('members.photo.openSettings')}
          onPress={linking.openSettings}
        />
      )}
      <RecoveredPhotoPrompt onAccept={newPhotoField.onChange} />
    </>
  );
}

const useStyles = createStyleHook(({ accents }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  flexible: { flex: 1 },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: accents.blue.tint,
  },
}));

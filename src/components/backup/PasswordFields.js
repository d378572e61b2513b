import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { BACKUP_PASSWORD_MIN_LENGTH } from '../../config/backup';
import { useTranslation } from '../../hooks/translation';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';

/** The `password` field of `form`, followed by its `confirmation` when the password `isNew`. */
export function PasswordFields({ form, isNew, onSubmit }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const inputProps = {
    secureTextEntry: !isVisible,
    autoCapitalize: 'none',
    autoComplete: isNew ? 'new-password' : 'current-password',
    autoCorrect: false,
    spellCheck: false,
  };
  const lastFieldProps = { enterKeyHint: 'go', onSubmitEditing: () => onSubmit() };
  const newPasswordProps = {
    nextName: 'confirmation',
    hint: t('backup.password.hint', { count: BACKUP_PASSWORD_MIN_LENGTH }),
  };

  return (
    <FormProvider {...form}>
      <TextField
        name="password"
        label={t('backup.password.label')}
        {...inputProps}
        {...(isNew ? newPasswordProps : lastFieldProps)}
      />
      {isNew && (
        <TextField
          name="confirmation"
          label={t('backup.password.confirmation')}
          {...inputProps}
          {...lastFieldProps}
        />
      )}
      <Button
        variant="link"
        icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
        label={t(isVisible ? 'backup.password.hide' : 'backup.password.show')}
        onPress={() => setIsVisible(!isVisible)}
        style={styles.toggle}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', marginVertical: -8 } });

import { useState } from 'react';
import { useEraseRegister } from '../../hooks/erase';
import { useTranslation } from '../../hooks/translation';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import { InfoCard } from './InfoCard';
import { SettingsPage } from './SettingsPage';

/**
 * Erases the register once the leader has typed the confirmation word and `onAuthorize`, if given,
 * has resolved to true. The app then restarts at `nextRoute`, by default Today.
 */
export function EraseScreen({ title, message, nextRoute, onAuthorize, onClose, children }) {
  const { t } = useTranslation();
  const eraseRegister = useEraseRegister();
  const [typedText, setTypedText] = useState('');
  const word = t('settings.erase.word');
  const label = t('settings.erase.typeWord', { word });

  async function confirmErase() {
    if (!onAuthorize || (await onAuthorize())) await eraseRegister({ nextRoute });
  }

  return (
    <SettingsPage
      title={t('settings.erase.title')}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          icon="trash"
          label={t('settings.erase.action')}
          isDisabled={typedText.trim().toUpperCase() !== word}
          onPress={confirmErase}
        />
      }
    >
      <InfoCard icon="warning" accent="red" title={title} message={message} />
      {children}
      <Field label={label} hint={t('settings.erase.hint')}>
        <Input
          label={label}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Field>
    </SettingsPage>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReadPastedSource } from '../../hooks/rosterImport';
import { useTranslation } from '../../hooks/translation';
import { MAX_WIDTHS } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Input } from '../ui/Input';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { SourceErrorNotice } from './SourceErrorNotice';

export function PasteScreen({ text, onChangeText, onRead, onBack }) {
  const { t } = useTranslation();
  const readSource = useReadPastedSource();
  const [error, setError] = useState(null);

  async function readText() {
    const result = await readSource({ text });
    setError(result.error);
    if (result.isSuccess) onRead(result.data);
  }

  return (
    <Screen
      header={<Header title={t('rosterImport.paste.title')} onClose={onBack} />}
      footer={
        <Button
          label={t('rosterImport.paste.action')}
          isDisabled={text.trim() === ''}
          onPress={readText}
        />
      }
      maxWidth={MAX_WIDTHS.form}
    >
      <Text colour="secondary">{t('rosterImport.paste.hint')}</Text>
      {error && <SourceErrorNotice error={error} />}
      <Input
        multiline
        scrollEnabled
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        label={t('rosterImport.paste.label')}
        placeholder={t('rosterImport.paste.example')}
        value={text}
        onChangeText={onChangeText}
        hasError={Boolean(error)}
        style={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { flexGrow: 1, height: 120 } });

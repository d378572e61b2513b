import { useState } from 'react';
import { useExportTemplate } from '../../hooks/dataExport';
import { usePickRosterSource } from '../../hooks/rosterImport';
import { useTranslation } from '../../hooks/translation';
import { MAX_WIDTHS } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { SourceErrorNotice } from './SourceErrorNotice';

export function SourceScreen({ onRead, onPaste }) {
  const { t } = useTranslation();
  const pickSource = usePickRosterSource();
  const exportTemplate = useExportTemplate();
  const [error, setError] = useState(null);

  async function chooseFile() {
    const result = await pickSource();
    setError(result.error);
    if (result.data) onRead(result.data);
  }

  const footer = (
    <>
      {error && <SourceErrorNotice error={error} />}
      <Button icon="folder-open" label={t('rosterImport.source.chooseFile')} onPress={chooseFile} />
    </>
  );

  return (
    <Screen
      header={<Header title={t('rosterImport.title')} />}
      footer={footer}
      maxWidth={MAX_WIDTHS.form}
    >
      <EmptyState
        icon="document-text"
        accent="blue"
        title={t('rosterImport.source.title')}
        message={t('rosterImport.source.message')}
      />
      <Section title={t('rosterImport.source.noFile')}>
        <RowGroup>
          <ListRow
            icon="clipboard"
            accent="indigo"
            title={t('rosterImport.paste.title')}
            titleWeight="semibold"
            subtitle={t('rosterImport.paste.subtitle')}
            onPress={onPaste}
          />
          <ListRow
            icon="grid"
            accent="teal"
            title={t('dataExport.template.title')}
            titleWeight="semibold"
            subtitle={t('dataExport.template.subtitle')}
            onPress={exportTemplate}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

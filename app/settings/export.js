import { useState } from 'react';
import { SettingsPage } from '../../src/components/settings/SettingsPage';
import { Button } from '../../src/components/ui/Button';
import { ChoiceRow } from '../../src/components/ui/ChoiceRow';
import { JobProgress } from '../../src/components/ui/JobProgress';
import { Notice } from '../../src/components/ui/Notice';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Section } from '../../src/components/ui/Section';
import { useExportAllData, useExportMembers, useExportTemplate } from '../../src/hooks/dataExport';
import { useTranslation } from '../../src/hooks/translation';

export default function ExportRoute() {
  const { t } = useTranslation();
  const { exportAllData, cancelJob, fraction, isRunning } = useExportAllData();
  const kinds = {
    all: { icon: 'albums', accent: 'indigo', runExport: exportAllData },
    members: { icon: 'people', accent: 'blue', runExport: useExportMembers() },
    template: { icon: 'grid', accent: 'teal', runExport: useExportTemplate() },
  };
  const [selectedKind, setSelectedKind] = useState('all');

  const footer = isRunning ? (
    <JobProgress label={t('dataExport.progress')} fraction={fraction} onCancel={cancelJob} />
  ) : (
    <Button
      icon="share-outline"
      label={t(`dataExport.${selectedKind}.action`)}
      onPress={() => kinds[selectedKind].runExport()}
    />
  );

  return (
    <SettingsPage title={t('dataExport.title')} subtitle={t('dataExport.subtitle')} footer={footer}>
      <Section title={t('dataExport.choose')}>
        <RowGroup role="radiogroup" aria-label={t('dataExport.choose')}>
          {Object.entries(kinds).map(([kind, { icon, accent }]) => (
            <ChoiceRow
              key={kind}
              role="radio"
              icon={icon}
              accent={accent}
              title={t(`dataExport.${kind}.title`)}
              titleWeight="semibold"
              subtitle={t(`dataExport.${kind}.subtitle`)}
              isChecked={kind === selectedKind}
              isHighlighted={kind === selectedKind}
              isDisabled={isRunning}
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </RowGroup>
      </Section>
      {selectedKind !== 'template' && (
        <Notice icon="lock-open" accent="amber" message={t('dataExport.notEncrypted')} />
      )}
      {selectedKind === 'all' && <Notice message={t('dataExport.notBackup')} />}
    </SettingsPage>
  );
}

import { useState } from 'react';
import { useImportBaseline, useImportDraft, useRosterParsing } from '../../hooks/rosterImport';
import { useTranslation } from '../../hooks/translation';
import { MAX_WIDTHS } from '../../theme/metrics';
import { joinDetails } from '../../utils/text';
import { Header } from '../ui/Header';
import { JobProgress } from '../ui/JobProgress';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { createColumnSection } from './columnSection';
import { CountTiles } from './CountTiles';
import { FieldSheet } from './FieldSheet';
import { FreeLimitCard } from './FreeLimitCard';
import { ImportButton } from './ImportButton';
import { createAmbiguitySection, createErrorSection, createMemberSection } from './lineSections';
import { ReadingOptions } from './ReadingOptions';
import { RegisterOptions } from './RegisterOptions';
import { SectionedList } from './SectionedList';
import { SourceErrorNotice } from './SourceErrorNotice';

function ReadingProgress({ parsing, onCancel }) {
  const { t } = useTranslation();
  return (
    <JobProgress
      label={t('rosterImport.reading')}
      fraction={parsing.fraction}
      onCancel={onCancel}
    />
  );
}

function Preview({
  source: { fileName, sheets },
  parsing,
  baseline,
  initialSlotId,
  onImported,
  onBack,
}) {
  const { t } = useTranslation();
  const draft = useImportDraft({ parsing, baseline, initialSlotId });
  const [selectedColumn, setSelectedColumn] = useState(null);
  const { roster, plan } = draft;
  const skippedCount = plan.skippedRows.length;

  const subtitle = joinDetails(
    fileName,
    t('rosterImport.rowCount', { count: roster.table.rows.length }),
  );
  const sections = [
    createAmbiguitySection(t, draft),
    createColumnSection(t, roster, setSelectedColumn),
    createErrorSection(t, roster.errors),
    createMemberSection(t, { id: 'new', accent: 'green', rows: plan.newRows }),
    createMemberSection(t, { id: 'skipped', accent: 'amber', rows: plan.skippedRows }),
    createMemberSection(t, { id: 'known', accent: 'blue', rows: plan.knownRows }),
  ];
  const footer =
    parsing.fraction > 0 ? (
      <ReadingProgress parsing={parsing} />
    ) : (
      <ImportButton draft={draft} onImported={onImported} />
    );

  return (
    <Screen
      header={<Header title={t('rosterImport.title')} subtitle={subtitle} onClose={onBack} />}
      footer={footer}
      isScrollable={false}
      maxWidth={MAX_WIDTHS.form}
    >
      <SectionedList sections={sections} isDisabled={draft.isBusy}>
        {roster.tableError ? (
          <SourceErrorNotice error={roster.tableError} />
        ) : (
          <CountTiles
            newCount={plan.newRows.length}
            knownCount={plan.knownRows.length}
            errorCount={roster.errors.length}
            skippedCount={skippedCount}
          />
        )}
        <ReadingOptions sheets={sheets} draft={draft} />
        {skippedCount > 0 && (
          <FreeLimitCard title={t('rosterImport.limit.willSkip', { count: skippedCount })} />
        )}
        {!roster.tableError && <RegisterOptions classes={baseline.classes} draft={draft} />}
      </SectionedList>
      {selectedColumn && (
        <FieldSheet
          column={selectedColumn}
          columns={roster.table.columns}
          onChange={(field) => draft.setColumnField(selectedColumn.index, field)}
          onClose={() => setSelectedColumn(null)}
        />
      )}
    </Screen>
  );
}

export function PreviewScreen(props) {
  const { source, onBack } = props;
  const { t } = useTranslation();
  const baselineQuery = useImportBaseline();
  // Parsing comes last, so that the preview directly follows its progress bar.
  const parsing = useRosterParsing(source.sheets, { enabled: Boolean(baselineQuery.data) });
  const pendingQuery = [baselineQuery, parsing.query].find((query) => !query.data);

  if (!pendingQuery) {
    return <Preview parsing={parsing} baseline={baselineQuery.data} {...props} />;
  }
  return (
    <Screen
      header={
        <Header title={t('rosterImport.title')} subtitle={source.fileName} onClose={onBack} />
      }
      footer={parsing.fraction > 0 && <ReadingProgress parsing={parsing} onCancel={onBack} />}
      maxWidth={MAX_WIDTHS.form}
    >
      <QueryState query={pendingQuery} />
    </Screen>
  );
}

import { useTranslation } from '../../hooks/translation';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { formatColumnTitle, formatExcerpt, formatFieldLabel } from './labels';

const SHOWN_SAMPLE_COUNT = 2;

function formatSamples(samples) {
  const distinctSamples = [...new Set(samples)];
  const ellipsis = distinctSamples.length > SHOWN_SAMPLE_COUNT ? '…' : '';
  return formatExcerpt(distinctSamples.slice(0, SHOWN_SAMPLE_COUNT).join(', ') + ellipsis);
}

function ColumnRow({ column, entries, onPress }) {
  const { t, formatDate } = useTranslation();
  const title = formatColumnTitle(t, column);
  const fieldLabel = formatFieldLabel(t, column.field);
  const datedEntry =
    column.field === 'birthDate' &&
    entries.find(({ member, cells }) => member.birthDate && cells[column.index]);
  const subtitle = datedEntry
    ? t('rosterImport.columns.dateSample', {
        text: datedEntry.cells[column.index],
        date: formatDate(datedEntry.member.birthDate, 'long'),
      })
    : formatSamples(column.samples);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Chip
          hasMenu
          label={fieldLabel}
          aria-label={`${title}, ${fieldLabel}`}
          isSelected={column.field !== null}
          onPress={onPress}
        />
      }
    />
  );
}

function formatHint(t, { columns, header, titleRows }) {
  const emptyCount = columns.filter(({ samples }) => samples.length === 0).length;
  const titleText = titleRows.flatMap(({ cells }) => cells.filter(Boolean)).join(', ');
  return [
    titleText &&
      t('rosterImport.columns.titleRows', { line: header.line, text: formatExcerpt(titleText) }),
    emptyCount > 0 && t('rosterImport.columns.emptyCount', { count: emptyCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** The section of a SectionedList that shows what each column is imported as. */
export function createColumnSection(t, { table, entries }, onSelectColumn) {
  return {
    id: 'columns',
    title: t('rosterImport.columns.title'),
    hint: formatHint(t, table),
    rows: table.columns.filter(({ samples }) => samples.length > 0),
    renderRow: (column) => (
      <ColumnRow column={column} entries={entries} onPress={() => onSelectColumn(column)} />
    ),
  };
}

import { useTranslation } from '../../hooks/translation';
import { formatFullName, joinDetails } from '../../utils/text';
import { MemberName } from '../members/MemberName';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { formatExcerpt, formatRowError } from './labels';

// Sections of a SectionedList whose rows are lines of the imported file.

function LineRow({ line, accent, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Badge accent={accent} label={t('rosterImport.line', { line })} />}
      {...rowProps}
    />
  );
}

function MemberLineRow({ row: { line, member }, accent }) {
  const { formatDate } = useTranslation();
  return (
    <LineRow
      line={line}
      accent={accent}
      title={<MemberName member={member} />}
      subtitle={joinDetails(member.birthDate && formatDate(member.birthDate), member.category)}
    />
  );
}

/** `id` is new, known or skipped. */
export function createMemberSection(t, { id, accent, rows }) {
  return {
    id,
    title: t(`rosterImport.sections.${id}`),
    rows,
    renderRow: (row) => <MemberLineRow row={row} accent={accent} />,
  };
}

export function createErrorSection(t, errors) {
  return {
    id: 'errors',
    title: t('rosterImport.sections.errors'),
    rows: errors,
    renderRow: (error) => (
      <LineRow
        line={error.line}
        accent="red"
        title={formatRowError(t, error)}
        subtitle={error.name && formatExcerpt(error.name)}
      />
    ),
  };
}

function formatAmbiguity(t, { line, match: { ambiguity, person } }) {
  const origin = person.stored ? 'stored' : 'file';
  const params = { name: formatFullName(person.member), line: person.line };
  return joinDetails(
    t('rosterImport.line', { line }),
    t(`rosterImport.ambiguities.${ambiguity}.${origin}`, params),
  );
}

export function createAmbiguitySection(t, { plan, linesAddedAsNew, toggleAddedAsNew }) {
  return {
    id: 'doubts',
    title: t('rosterImport.ambiguities.title'),
    hint: t('rosterImport.ambiguities.hint'),
    rows: plan.ambiguousRows,
    renderRow: (row) => (
      <SwitchRow
        title={t('rosterImport.ambiguities.addAsNew', { name: formatFullName(row.member) })}
        subtitle={formatAmbiguity(t, row)}
        isOn={linesAddedAsNew.includes(row.line)}
        onChange={() => toggleAddedAsNew(row.line)}
      />
    ),
  };
}

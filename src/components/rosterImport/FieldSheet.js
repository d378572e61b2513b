import { countContacts, listContactFields } from '../../csv/contactFields';
import { MEMBER_COLUMNS } from '../../csv/memberTable';
import { useTranslation } from '../../hooks/translation';
import { OptionSheet } from '../ui/OptionSheet';
import { formatColumnTitle, formatFieldLabel } from './labels';

/** Chooses the field of `column`. It always offers one more contact than `columns` use. */
export function FieldSheet({ column, columns, onChange, onClose }) {
  const { t } = useTranslation();
  const fields = [
    null,
    'fullName',
    ...MEMBER_COLUMNS,
    ...listContactFields(countContacts(columns) + 1),
  ];
  return (
    <OptionSheet
      title={t('rosterImport.columns.choose', { heading: formatColumnTitle(t, column) })}
      options={fields.map((field) => ({ value: field, label: formatFieldLabel(t, field) }))}
      value={column.field}
      onChange={onChange}
      onClose={onClose}
    />
  );
}

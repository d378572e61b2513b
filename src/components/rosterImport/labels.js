import { parseContactField } from '../../csv/contactFields';

const MAX_EXCERPT_LENGTH = 60;

/** Shortens a cell's `text` to one short line. */
export function formatExcerpt(text) {
  const excerpt = text.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return text.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

/** `field` is null for a column that is not imported. */
export function formatFieldLabel(t, field) {
  const contactField = parseContactField(field);
  return contactField
    ? t(`rosterImport.fields.contact${contactField.part}`, { number: contactField.contactNumber })
    : t(`rosterImport.fields.${field ?? 'none'}`);
}

export function formatColumnTitle(t, { heading, index }) {
  return formatExcerpt(heading) || t('rosterImport.columns.unnamed', { number: index + 1 });
}

export function formatRowError(t, { field, reason, value, maximum }) {
  const isWordedByField = reason === 'missing' || reason === 'invalid';
  return t(`rosterImport.reasons.${isWordedByField ? `${reason}.${field}` : reason}`, {
    field: formatFieldLabel(t, field),
    value: formatExcerpt(value),
    maximum,
  });
}

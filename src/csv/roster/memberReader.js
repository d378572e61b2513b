import { splitGroupNames } from '../cellEscapes';
import { countContacts, formatContactField } from '../contactFields';
import { readBirthDate } from './birthDates';
import { createCellReader, isVerbatimColumn } from './cells';
import { splitFullName } from './names';
import { readPhone, restorePhonePrefix } from './phones';
import { mapTextsToSexes } from './sexes';

const TRUE_PATTERN = /^(true|yes|y|x|1|vrai|oui)$/i;
const RELATION_ROLES = ['mother', 'father'];

/** Reads "a@x.org; b@x.org" and "Dana <a@x.org>" as their first address. */
function readEmail(text) {
  const hasExtraText = text.indexOf('@') !== text.lastIndexOf('@') || text.includes(' <');
  if (!hasExtraText) return text;
  return text.split(/[\s<>,;/|]+/).find((part) => part.includes('@')) ?? text;
}

/** Joins with commas, except after a house number or a postcode: "4 rue Haute, 75011 Paris". */
function joinAddressParts(parts) {
  const getSeparator = (part) => (/^\d+$/.test(part) ? ' ' : ', ');
  return parts
    .map((part, index) => (index > 0 ? getSeparator(parts[index - 1]) : '') + part)
    .join('');
}

/**
 * Returns a function from a row's cells to an unvalidated member. `nameStyle` comes from
 * detectNameStyle, and `dateStyle` is the `{ order, today }` of readBirthDate.
 */
export function createMemberReader({ columns, rows }, { nameStyle, dateStyle }) {
  const { listTexts, readText, findFilledColumn } = createCellReader(columns);
  const sexByText = mapTextsToSexes(rows.map(({ cells }) => readText(cells, 'sex')));
  const contactNumbers = Array.from({ length: countContacts(columns) }, (_, index) => index + 1);

  function readName(cells) {
    const fullName = readText(cells, 'fullName');
    const parts = fullName ? splitFullName(fullName, nameStyle) : { firstName: '', lastName: '' };
    return {
      firstName: readText(cells, 'firstName') || parts.firstName,
      lastName: readText(cells, 'lastName') || parts.lastName,
    };
  }

  function readPhoneField(cells, field) {
    const column = findFilledColumn(cells, field);
    if (!column) return null;
    const { phone, label } = readPhone(cells[column.index]);
    return { column, label, phone: isVerbatimColumn(column) ? phone : restorePhonePrefix(phone) };
  }

  // A contact needs a number. One without a name is called after its heading, or after the family.
  function readContact(cells, contactNumber, lastName) {
    const getField = (part) => formatContactField(contactNumber, part);
    const phoneField = readPhoneField(cells, getField('Phone'));
    if (!phoneField?.phone) return null;
    const { phone, label, column } = phoneField;
    const impliedRelation = RELATION_ROLES.includes(column.role) ? column.roleLabel : '';
    return {
      name: listTexts(cells, getField('Name')).join(' ') || label || column.roleLabel || lastName,
      relation: readText(cells, getField('Relation')) || impliedRelation,
      phone,
    };
  }

  return function readMember(cells) {
    const { firstName, lastName } = readName(cells);
    return {
      firstName,
      lastName,
      birthDate: readBirthDate(readText(cells, 'birthDate'), dateStyle),
      sex: sexByText.get(readText(cells, 'sex')),
      licenceNo: readText(cells, 'licenceNo'),
      phone: readPhoneField(cells, 'phone')?.phone,
      email: readEmail(readText(cells, 'email')),
      address: joinAddressParts(listTexts(cells, 'address')),
      notes: listTexts(cells, 'notes').join('\n'),
      medicalAlert: listTexts(cells, 'medicalAlert').join('\n'),
      category: readText(cells, 'category'),
      groups: listTexts(cells, 'groups').flatMap(splitGroupNames),
      archived: TRUE_PATTERN.test(readText(cells, 'archived')),
      emergencyContacts: contactNumbers
        .map((contactNumber) => readContact(cells, contactNumber, lastName))
        .filter(Boolean),
    };
  };
}

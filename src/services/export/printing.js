import { selectContactsOfMembers } from '../../db/emergencyContacts';
import { selectRoster } from '../../db/rosters';
import { formatFileName, formatFilterOption } from '../../i18n/reportLabels';
import { createTranslator } from '../../i18n/translator';
import { buildClassListDocument } from '../../print/classListDocument';
import { buildRegisterDocument } from '../../print/registerDocument';
import { AppError } from '../../utils/AppError';
import { groupBy } from '../../utils/collections';
import { getLaterDate } from '../../utils/dates';
import { readClass } from '../classes/classes';
import { getToday } from '../clock';
import { sanitizeFileName } from './fileSharing';
import { getRegisterGrid } from '../statistics/registerGrid';

/** Shares `document`, which is `{ html, width, height, margins }`, as `<baseName>.pdf`. */
export async function sharePdf({ platform }, baseName, document) {
  const fileName = sanitizeFileName(`${baseName}.pdf`);
  const uri = await platform.printer.createPdf({ ...document, fileName });
  await platform.shareSheet.shareFile({ uri, mimeType: 'application/pdf' });
}

/** Shares the register of `scope`, which is `{ slotId, startDate, endDate }`, as a PDF. */
export async function printRegister(context, { scope, language }) {
  const translator = createTranslator(language);
  const grid = await getRegisterGrid(context, scope);
  const baseName = formatFileName(translator, {
    title: translator.t('stats.register.title'),
    scope,
    labels: [formatFilterOption(translator, grid.slot)],
  });
  const document = buildRegisterDocument(translator, { grid, scope, today: getToday(context) });
  await sharePdf(context, baseName, document);
}

/** Reads the members enrolled today, or on the first day of a class that has not begun. */
async function readClassList(context, reader, slotId) {
  const today = getToday(context);
  const slot = await readClass(context, reader, slotId);
  const date = getLaterDate(slot.fromDate, today);
  const roster = await selectRoster(reader, { id: null, slotId, date, finishedAt: null });
  const memberIds = roster.map((member) => member.id);
  const contacts = await selectContactsOfMembers(reader, memberIds);
  const contactsByMemberId = groupBy(contacts, (contact) => contact.memberId);
  const members = roster.map((member) => ({
    ...member,
    contacts: contactsByMemberId.get(member.id) ?? [],
  }));
  return { slot, members, today };
}

/** Shares a PDF of a class's members with their emergency contacts, alerts and exemptions. */
export async function printClassList(context, { slotId, language }) {
  const translator = createTranslator(language);
  const classList = await context.database.read((reader) => readClassList(context, reader, slotId));
  const { slot, members } = classList;
  if (members.length === 0) {
    throw new AppError('stats.errors.emptyClassList', `slot ${slotId} has no enrolled member`);
  }
  const className = formatFilterOption(translator, { ...slot, name: slot.activityName });
  const baseName = `${translator.t('stats.classList.title')} ${className}`;
  await sharePdf(context, baseName, buildClassListDocument(translator, classList));
}

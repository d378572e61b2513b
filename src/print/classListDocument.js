import { formatFullName, joinDetails } from '../utils/text';
import { A4_PORTRAIT, buildDocument } from './document';
import { markup } from './markup';

// Nothing on this list may be truncated, so row heights are estimated from the text, in CSS pixels.
const PAGE_BODY_HEIGHT = 840;
const LINE_HEIGHT = 15;
const ROW_PADDING = 11;
const NAME_LINE_LENGTH = 24;
const CONTACT_LINE_LENGTH = 44;
const HEALTH_LINE_LENGTH = 30;

const STYLES = markup`
  th, td { padding: 5px 6px; text-align: left; vertical-align: top; overflow-wrap: break-word; }
  .checkbox { width: 14px; height: 14px; margin: auto; border: 1px solid; border-radius: 3px; }`;

function formatContact({ name, relation, phone }) {
  // No-break spaces keep the number on one line.
  return joinDetails(relation ? `${name} (${relation})` : name, phone.replaceAll(' ', '\u00A0'));
}

function formatExemption({ t, formatDate }, { scope, endDate, note }) {
  return joinDetails(t(`stats.classList.exemption.${scope}`, { date: formatDate(endDate) }), note);
}

function countLines(paragraphs, lineLength) {
  return paragraphs
    .filter(Boolean)
    .reduce((lineCount, text) => lineCount + Math.ceil(text.length / lineLength), 0);
}

function estimateRowHeight({ member, contacts, exemption }) {
  const lineCount = Math.max(
    countLines([formatFullName(member)], NAME_LINE_LENGTH),
    countLines(contacts, CONTACT_LINE_LENGTH),
    countLines([member.medicalAlert, exemption], HEALTH_LINE_LENGTH),
  );
  return lineCount * LINE_HEIGHT + ROW_PADDING;
}

function paginateRows(rows) {
  const pages = [];
  let remainingHeight = 0;
  for (const row of rows) {
    const rowHeight = estimateRowHeight(row);
    if (rowHeight > remainingHeight) {
      pages.push([]);
      remainingHeight = PAGE_BODY_HEIGHT;
    }
    pages.at(-1).push(row);
    remainingHeight -= rowHeight;
  }
  return pages;
}

function buildRow({ t }, { member, contacts, exemption }) {
  const contactLines =
    contacts.length > 0
      ? contacts.map((contact) => markup`<p>${contact}</p>`)
      : markup`<p class="secondary">${t('stats.classList.noContact')}</p>`;
  return markup`
    <tr>
      <td><div class="checkbox"></div></td>
      <td><b>${member.lastName}</b> ${member.firstName}</td>
      <td>${contactLines}</td>
      <td>
        <p class="red"><b>${member.medicalAlert}</b></p>
        <p class="violet">${exemption}</p>
      </td>
    </tr>`;
}

function buildTable(translator, rows) {
  const { t } = translator;
  return markup`
    <table>
      <thead>
        <tr>
          <th style="width: 8%">${t('common.status.present')}</th>
          <th style="width: 24%">${t('stats.filters.memberId')}</th>
          <th style="width: 39%">${t('members.contacts.title')}</th>
          <th>${t('stats.classList.health')}</th>
        </tr>
      </thead>
      <tbody>${rows.map((row) => buildRow(translator, row))}</tbody>
    </table>`;
}

/** Lays out the list for a substitute. `members` is a roster, each member with their `contacts`. */
export function buildClassListDocument(translator, { slot, members, today }) {
  const { t, formatSchedule } = translator;
  const rows = members.map((member) => ({
    member,
    contacts: member.contacts.map(formatContact),
    exemption: member.exemption && formatExemption(translator, member.exemption),
  }));
  return buildDocument(translator, {
    pageSize: A4_PORTRAIT,
    styles: STYLES,
    kind: t('stats.classList.title'),
    title: slot.activityName,
    subtitle: joinDetails(
      formatSchedule(slot),
      slot.location,
      t('common.memberCount', { count: members.length }),
    ),
    tables: paginateRows(rows).map((pageRows) => buildTable(translator, pageRows)),
    footnote: t('stats.classList.confidential'),
    today,
  });
}

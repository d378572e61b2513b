import { ATTENDANCE_STATUSES } from '../config/attendance';
import { formatFilterOption, formatScopeDates } from '../i18n/reportLabels';
import { STATUS_APPEARANCE } from '../theme/statusAppearance';
import { calculateAttendanceRate } from '../utils/attendanceRate';
import { splitIntoChunks } from '../utils/collections';
import { formatFullName, joinDetails } from '../utils/text';
import { A4_LANDSCAPE, buildDocument } from './document';
import { markup } from './markup';

const MEMBERS_PER_PAGE = 20;
const SESSIONS_PER_PAGE = 30;
const NAME_LINE_LENGTH = 32;
const CANCELLED_SYMBOL = '/';

const STYLES = markup`
  th, td { height: 25px; padding: 0; text-align: center; white-space: nowrap; overflow: hidden; }
  td { font-weight: bold; }
  small { display: block; font-size: 8px; line-height: 10px; font-weight: normal; }
  footer b { display: inline-block; width: 15px; margin-right: 3px; text-align: center; }
  footer span { margin-right: 8px; }
  .name { padding: 0 6px; text-align: left; font-weight: normal; text-overflow: ellipsis; }
  .name small { white-space: normal; max-height: 20px; }
  .ratio { font-size: 10px; font-weight: normal; }
  td.green { background: none; font-weight: normal; }
  .session { width: 2.3%; }
  .total { width: 5.5%; }`;

function buildSessionHeading({ formatDate }, { date }) {
  const [day, ...monthAndYear] = formatDate(date).split(' ');
  const lines = monthAndYear.map((text) => markup`<small>${text}</small>`);
  return markup`<th class="session">${day}${lines}</th>`;
}

function buildStatusCell({ t }, member, session) {
  if (session.status === 'cancelled') return markup`<td class="slate">${CANCELLED_SYMBOL}</td>`;
  const status = member.statusByDate[session.date];
  if (!status) return markup`<td></td>`;
  const symbol = t(`stats.print.symbols.${status}`);
  return markup`<td class="${STATUS_APPEARANCE[status].accent}">${symbol}</td>`;
}

function buildTotalCells({ formatPercentage }, countsByStatus) {
  const { attendedCount, expectedCount, percentage } = calculateAttendanceRate(countsByStatus);
  return markup`
    <td class="ratio">${attendedCount} / ${expectedCount}</td>
    <td>${formatPercentage(percentage)}</td>`;
}

/** A long name takes two smaller lines, so that every row has the same height. */
function buildName(member) {
  const name = markup`<b>${member.lastName}</b> ${member.firstName}`;
  return formatFullName(member).length > NAME_LINE_LENGTH ? markup`<small>${name}</small>` : name;
}

function buildMemberRow(translator, member, sessions) {
  return markup`
    <tr>
      <th class="name">${buildName(member)}</th>
      ${sessions.map((session) => buildStatusCell(translator, member, session))}
      ${buildTotalCells(translator, member.countsByStatus)}
    </tr>`;
}

function buildHeadcountCell({ status, countsByStatus }) {
  const { attendedCount } = calculateAttendanceRate(countsByStatus);
  return markup`<td>${status === 'done' ? attendedCount : null}</td>`;
}

function buildTable(translator, { members, sessions, countsByStatus }) {
  const { t } = translator;
  return markup`
    <table>
      <thead>
        <tr>
          <th class="name"><b>${t('stats.filters.memberId')}</b></th>
          ${sessions.map((session) => buildSessionHeading(translator, session))}
          <th class="total">${t('stats.print.total')}</th>
          <th class="total">${t('stats.print.rate')}</th>
        </tr>
      </thead>
      <tbody>${members.map((member) => buildMemberRow(translator, member, sessions))}</tbody>
      <tfoot>
        <tr>
          <th class="name"><b>${t('stats.print.attended')}</b></th>
          ${sessions.map(buildHeadcountCell)}
          ${buildTotalCells(translator, countsByStatus)}
        </tr>
      </tfoot>
    </table>`;
}

function buildLegend({ t }) {
  const entries = [
    ...ATTENDANCE_STATUSES.map((status) => ({
      accent: STATUS_APPEARANCE[status].accent,
      symbol: t(`stats.print.symbols.${status}`),
      label: t(`common.status.${status}`),
    })),
    { accent: 'slate', symbol: CANCELLED_SYMBOL, label: t('common.rollStatus.cancelled') },
  ];
  return entries.map(
    ({ accent, symbol, label }) =>
      markup`<span class="unbroken"><b class="${accent}">${symbol}</b>${label}</span> `,
  );
}

/** Lays out `grid`, from getRegisterGrid. Every page repeats the names, dates and period totals. */
export function buildRegisterDocument(translator, { grid, scope, today }) {
  const { t } = translator;
  const tables = splitIntoChunks(grid.sessions, SESSIONS_PER_PAGE).flatMap((sessions) =>
    splitIntoChunks(grid.members, MEMBERS_PER_PAGE).map((members) =>
      buildTable(translator, { ...grid, members, sessions }),
    ),
  );
  return buildDocument(translator, {
    pageSize: A4_LANDSCAPE,
    styles: STYLES,
    kind: t('stats.register.title'),
    title: formatFilterOption(translator, grid.slot),
    subtitle: joinDetails(
      formatScopeDates(translator, scope),
      t('common.memberCount', { count: grid.members.length }),
      t('stats.sessionCount', { count: grid.sessions.length }),
    ),
    tables,
    footnote: buildLegend(translator),
    today,
  });
}

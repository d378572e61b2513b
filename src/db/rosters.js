import {
  buildActiveMemberCondition,
  buildEnrolledCondition,
  buildExemptCondition,
  buildRowIdLookup,
  buildStatusCountColumns,
} from './conditions';

// The roster rule, for a JSON array of sessions. A finished roll is exactly its attendance records.
// An unfinished one is everyone marked, plus unarchived members who were added or are enrolled.
const WITH_ROSTER = `
  WITH targets AS MATERIALIZED (
    SELECT key AS sessionIndex, ${buildRowIdLookup('sessions', 'value ->> 0')} AS sessionRowId,
      value ->> 1 AS slotId, value ->> 2 AS date, value ->> 3 AS isFinished
    FROM json_each(?)
  ),
  roster AS (
    SELECT targets.*, members.id AS memberId, status, reason
    FROM targets CROSS JOIN attendance USING (sessionRowId)
      CROSS JOIN members ON members.rowId = memberRowId
    WHERE isFinished OR status <> 'unmarked' OR ${buildActiveMemberCondition('members.id')}
    UNION ALL
    SELECT DISTINCT targets.*, memberId, 'unmarked', NULL
    FROM targets CROSS JOIN enrolments USING (slotId)
    WHERE NOT isFinished AND ${buildEnrolledCondition('date')}
      AND ${buildActiveMemberCondition('memberId')}
      AND NOT EXISTS (
        SELECT 1 FROM attendance
        WHERE sessionRowId = targets.sessionRowId
          AND memberRowId = ${buildRowIdLookup('members', 'enrolments.memberId')}
      )
  )`;

// Where exemptions overlap, a full one wins, then the one that ends last.
const JOIN_EXEMPTION = `
  LEFT JOIN exemptions AS exemption ON exemption.rowid = (
    SELECT rowid FROM exemptions
    WHERE memberId = roster.memberId AND ${buildExemptCondition('roster.date')}
    ORDER BY scope = 'full' DESC, endDate DESC LIMIT 1
  )`;

// A full exemption presets an unmarked member until the roll is finished.
const PRESET_STATUS = `iif(exemption.scope = 'full' AND NOT isFinished, 'exempt', 'unmarked')`;

function serializeTargets(sessions) {
  return JSON.stringify(
    sessions.map(({ id, slotId, date, finishedAt }) => [id, slotId, date, finishedAt !== null]),
  );
}

/**
 * Selects the roster of `session` in name order. `status` is the stored mark, and `presetStatus`
 * is what the member counts as while that mark is `unmarked`.
 */
export async function selectRoster(database, session) {
  const rows = await database.all(
    `${WITH_ROSTER}
     SELECT members.id, firstName, lastName, photoPath, medicalAlert, status, reason,
       ${PRESET_STATUS} AS presetStatus, exemption.scope, exemption.endDate, exemption.note,
       EXISTS (
         SELECT 1 FROM enrolments
         WHERE slotId = roster.slotId AND memberId = roster.memberId
           AND ${buildEnrolledCondition('roster.date')}
       ) AS isEnrolled
     FROM roster CROSS JOIN members ON members.id = roster.memberId ${JOIN_EXEMPTION}
     ORDER BY sortName, members.id`,
    [serializeTargets([session])],
  );
  return rows.map(({ scope, endDate, note, isEnrolled, ...member }) => ({
    ...member,
    isEnrolled: Boolean(isEnrolled),
    exemption: scope && { scope, endDate, note },
  }));
}

/** Returns `{ memberCount, countsByStatus }` for each of `sessions`, presets included. */
export async function selectRosterCounts(database, sessions) {
  const rows = await database.all(
    `${WITH_ROSTER}
     SELECT sessionIndex, count(*) AS memberCount,
       ${buildStatusCountColumns(`iif(status = 'unmarked', ${PRESET_STATUS}, status)`)}
     FROM roster ${JOIN_EXEMPTION} GROUP BY sessionIndex`,
    [serializeTargets(sessions)],
  );
  const counts = sessions.map(() => ({ memberCount: 0, countsByStatus: {} }));
  for (const { sessionIndex, memberCount, ...countsByStatus } of rows) {
    counts[sessionIndex] = { memberCount, countsByStatus };
  }
  return counts;
}

// An attendance record refers to its session and member by row id. Two UUIDs would be most of its
// size, and of the time that counting records takes.
export const INTEGER_ATTENDANCE_KEYS = `
CREATE TABLE newMembers (
  rowId INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  firstName TEXT NOT NULL CHECK (length(firstName) BETWEEN 1 AND 60),
  lastName TEXT NOT NULL CHECK (length(lastName) BETWEEN 1 AND 60),
  birthDate TEXT CHECK (birthDate IS date(birthDate)),
  sex TEXT CHECK (sex = 'female' OR sex = 'male' OR sex = 'other'),
  licenceNo TEXT,
  phone TEXT,
  email TEXT,
  address TEXT,
  photoPath TEXT,
  categoryId TEXT REFERENCES categories ON DELETE SET NULL,
  notes TEXT,
  medicalAlert TEXT,
  archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  sortName TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
INSERT INTO newMembers SELECT rowid, * FROM members;

-- finishedAt outlasts a cancellation, so that a reinstated session is done again.
CREATE TABLE newSessions (
  rowId INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  slotId TEXT REFERENCES slots,
  activityId TEXT NOT NULL REFERENCES activities,
  date TEXT NOT NULL CHECK (date IS date(date)),
  startTime TEXT NOT NULL,
  endTime TEXT NOT NULL CHECK (endTime > startTime),
  location TEXT,
  status TEXT NOT NULL CHECK (status IN ('scheduled', 'done', 'cancelled')),
  note TEXT,
  finishedAt TEXT,
  CHECK (status = 'cancelled' OR (status = 'done') = (finishedAt IS NOT NULL)),
  UNIQUE (slotId, date)
) STRICT;
INSERT INTO newSessions SELECT NULL, * FROM sessions ORDER BY date, startTime, id;

CREATE TABLE newAttendance (
  sessionRowId INTEGER NOT NULL REFERENCES sessions ON DELETE CASCADE,
  memberRowId INTEGER NOT NULL REFERENCES members ON DELETE CASCADE,
  -- With IN, SQLite would build a temporary table for each row written.
  status TEXT NOT NULL CHECK (
    status = 'present' OR status = 'late' OR status = 'absent_justified'
    OR status = 'absent_unjustified' OR status = 'exempt' OR status = 'unmarked'
  ),
  reason TEXT,
  markedAt TEXT NOT NULL,
  PRIMARY KEY (sessionRowId, memberRowId)
) STRICT, WITHOUT ROWID;
INSERT INTO newAttendance
SELECT newSessions.rowId, newMembers.rowId, attendance.status, reason, markedAt
FROM newSessions
CROSS JOIN attendance ON sessionId = newSessions.id
CROSS JOIN newMembers ON newMembers.id = memberId;

-- These five only name the column that they refer to, which is no longer the primary key.
CREATE TABLE newMemberGroups (
  memberId TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
  groupId TEXT NOT NULL REFERENCES groups ON DELETE CASCADE,
  PRIMARY KEY (memberId, groupId)
) STRICT, WITHOUT ROWID;
INSERT INTO newMemberGroups SELECT * FROM memberGroups;

CREATE TABLE newExemptions (
  id TEXT PRIMARY KEY,
  memberId TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
  endDate TEXT NOT NULL CHECK (endDate IS date(endDate) AND endDate >= startDate),
  scope TEXT NOT NULL CHECK (scope IN ('full', 'partial')),
  note TEXT
) STRICT;
INSERT INTO newExemptions SELECT * FROM exemptions ORDER BY rowid;

CREATE TABLE newEmergencyContacts (
  id TEXT PRIMARY KEY,
  memberId TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  relation TEXT,
  phone TEXT NOT NULL
) STRICT;
INSERT INTO newEmergencyContacts SELECT * FROM emergencyContacts ORDER BY rowid;

CREATE TABLE newObservations (
  id TEXT PRIMARY KEY,
  memberId TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  text TEXT NOT NULL
) STRICT;
INSERT INTO newObservations SELECT * FROM observations ORDER BY rowid;

CREATE TABLE newEnrolments (
  slotId TEXT NOT NULL REFERENCES slots ON DELETE CASCADE,
  memberId TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
  enrolledAt TEXT NOT NULL CHECK (enrolledAt IS date(enrolledAt)),
  endedAt TEXT CHECK (endedAt IS date(endedAt) AND endedAt >= enrolledAt),
  PRIMARY KEY (slotId, memberId, enrolledAt)
) STRICT, WITHOUT ROWID;
INSERT INTO newEnrolments SELECT * FROM enrolments;

DROP TABLE members;
ALTER TABLE newMembers RENAME TO members;
CREATE INDEX membersByName ON members (sortName);
CREATE INDEX membersByCategory ON members (categoryId);
CREATE INDEX archivedMembers ON members (id) WHERE archived = 1;

DROP TABLE sessions;
ALTER TABLE newSessions RENAME TO sessions;
CREATE INDEX sessionsByDate ON sessions (date);
CREATE INDEX sessionsByActivity ON sessions (activityId, date);

DROP TABLE attendance;
ALTER TABLE newAttendance RENAME TO attendance;
CREATE INDEX attendanceByMember ON attendance (memberRowId, status);

DROP TABLE memberGroups;
ALTER TABLE newMemberGroups RENAME TO memberGroups;
CREATE INDEX memberGroupsByGroup ON memberGroups (groupId);

DROP TABLE exemptions;
ALTER TABLE newExemptions RENAME TO exemptions;
CREATE INDEX exemptionsByMember ON exemptions (memberId, endDate);

DROP TABLE emergencyContacts;
ALTER TABLE newEmergencyContacts RENAME TO emergencyContacts;
CREATE INDEX emergencyContactsByMember ON emergencyContacts (memberId);

DROP TABLE observations;
ALTER TABLE newObservations RENAME TO observations;
CREATE INDEX observationsByMember ON observations (memberId, date);

DROP TABLE enrolments;
ALTER TABLE newEnrolments RENAME TO enrolments;
CREATE INDEX enrolmentsByMember ON enrolments (memberId);
CREATE UNIQUE INDEX openEnrolments ON enrolments (slotId, memberId) WHERE endedAt IS NULL;
`;

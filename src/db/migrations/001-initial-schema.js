export const INITIAL_SCHEMA = `
CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  normalizedName TEXT NOT NULL UNIQUE,
  sortOrder INTEGER NOT NULL
) STRICT;

CREATE TABLE groups (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  normalizedName TEXT NOT NULL UNIQUE,
  colour TEXT NOT NULL
) STRICT;

CREATE TABLE members (
  id TEXT PRIMARY KEY,
  firstName TEXT NOT NULL CHECK (length(firstName) BETWEEN 1 AND 60),
  lastName TEXT NOT NULL CHECK (length(lastName) BETWEEN 1 AND 60),
  birthDate TEXT CHECK (birthDate IS date(birthDate)),
  sex TEXT CHECK (sex IN ('female', 'male', 'other')),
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
CREATE INDEX membersByName ON members (sortName);
CREATE INDEX membersByCategory ON members (categoryId);
CREATE INDEX archivedMembers ON members (id) WHERE archived = 1;

CREATE TABLE memberGroups (
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  groupId TEXT NOT NULL REFERENCES groups ON DELETE CASCADE,
  PRIMARY KEY (memberId, groupId)
) STRICT, WITHOUT ROWID;
CREATE INDEX memberGroupsByGroup ON memberGroups (groupId);

CREATE TABLE exemptions (
  id TEXT PRIMARY KEY,
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
  endDate TEXT NOT NULL CHECK (endDate IS date(endDate) AND endDate >= startDate),
  scope TEXT NOT NULL CHECK (scope IN ('full', 'partial')),
  note TEXT
) STRICT;
CREATE INDEX exemptionsByMember ON exemptions (memberId, endDate);

CREATE TABLE emergencyContacts (
  id TEXT PRIMARY KEY,
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  name TEXT NOT NULL,
  relation TEXT,
  phone TEXT NOT NULL
) STRICT;
CREATE INDEX emergencyContactsByMember ON emergencyContacts (memberId);

CREATE TABLE observations (
  id TEXT PRIMARY KEY,
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  text TEXT NOT NULL
) STRICT;
CREATE INDEX observationsByMember ON observations (memberId, date);

CREATE TABLE activities (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  colour TEXT NOT NULL,
  capacity INTEGER CHECK (capacity > 0),
  notes TEXT,
  deletedAt TEXT
) STRICT;

-- A slot holds its latest schedule.
CREATE TABLE slots (
  id TEXT PRIMARY KEY,
  activityId TEXT NOT NULL REFERENCES activities,
  weekday INTEGER NOT NULL CHECK (weekday BETWEEN 1 AND 7),
  startTime TEXT NOT NULL,
  endTime TEXT NOT NULL CHECK (endTime > startTime),
  location TEXT,
  intervalWeeks INTEGER NOT NULL CHECK (intervalWeeks IN (1, 2)),
  fromDate TEXT NOT NULL CHECK (fromDate IS date(fromDate)),
  toDate TEXT CHECK (toDate IS date(toDate) AND toDate >= fromDate),
  deletedAt TEXT
) STRICT;
CREATE INDEX slotsByActivity ON slots (activityId);

-- Each row applies up to its endDate, from the day after the previous row's.
CREATE TABLE earlierSchedules (
  slotId TEXT NOT NULL REFERENCES slots ON DELETE CASCADE,
  endDate TEXT NOT NULL CHECK (endDate IS date(endDate)),
  weekday INTEGER NOT NULL CHECK (weekday BETWEEN 1 AND 7),
  startTime TEXT NOT NULL,
  endTime TEXT NOT NULL CHECK (endTime > startTime),
  location TEXT,
  intervalWeeks INTEGER NOT NULL CHECK (intervalWeeks IN (1, 2)),
  PRIMARY KEY (slotId, endDate)
) STRICT, WITHOUT ROWID;

CREATE TABLE enrolments (
  slotId TEXT NOT NULL REFERENCES slots ON DELETE CASCADE,
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  enrolledAt TEXT NOT NULL CHECK (enrolledAt IS date(enrolledAt)),
  endedAt TEXT CHECK (endedAt IS date(endedAt) AND endedAt >= enrolledAt),
  PRIMARY KEY (slotId, memberId, enrolledAt)
) STRICT, WITHOUT ROWID;
CREATE INDEX enrolmentsByMember ON enrolments (memberId);
CREATE UNIQUE INDEX openEnrolments ON enrolments (slotId, memberId) WHERE endedAt IS NULL;

CREATE TABLE holidays (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
  endDate TEXT NOT NULL CHECK (endDate IS date(endDate) AND endDate >= startDate)
) STRICT;

-- finishedAt outlasts a cancellation, so that a reinstated session is done again.
CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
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
) STRICT, WITHOUT ROWID;
CREATE INDEX sessionsByDate ON sessions (date);
CREATE INDEX sessionsByActivity ON sessions (activityId, date);

CREATE TABLE attendance (
  sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  -- With IN, SQLite would build a temporary table for each row written.
  status TEXT NOT NULL CHECK (
    status = 'present' OR status = 'late' OR status = 'absent_justified'
    OR status = 'absent_unjustified' OR status = 'exempt' OR status = 'unmarked'
  ),
  reason TEXT,
  markedAt TEXT NOT NULL,
  PRIMARY KEY (sessionId, memberId)
) STRICT, WITHOUT ROWID;
CREATE INDEX attendanceByMember ON attendance (memberId, status);

CREATE TABLE reportPresets (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  rowType TEXT NOT NULL CHECK (rowType IN ('record', 'member', 'session')),
  columns TEXT NOT NULL CHECK (json_valid(columns)),
  filters TEXT NOT NULL CHECK (json_valid(filters))
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  passcodeHash TEXT,
  passcodeLength INTEGER CHECK (passcodeLength BETWEEN 4 AND 8),
  passcodeOffered INTEGER NOT NULL DEFAULT 0 CHECK (passcodeOffered IN (0, 1)),
  failedAttemptCount INTEGER NOT NULL DEFAULT 0,
  lockoutEndsAt TEXT,
  biometricEnabled INTEGER NOT NULL DEFAULT 0 CHECK (biometricEnabled IN (0, 1)),
  entitlementActive INTEGER NOT NULL DEFAULT 0 CHECK (entitlementActive IN (0, 1)),
  entitlementCheckedAt TEXT,
  lastBackupAt TEXT,
  language TEXT NOT NULL DEFAULT 'system',
  appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark'))
) STRICT;
INSERT INTO settings (id) VALUES (1);
`;

/**
 * Ten years hold about a million track points, so `trackPoint` refers to its activity by integer
 * key and stores fixed-point integers. `recording` has a row only while an activity is not saved.
 */
export const ACTIVITY_TABLES = `
  CREATE TABLE activity (
    activityKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    state TEXT NOT NULL,
    date TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    movingSec INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    kcal REAL NOT NULL,
    steps INTEGER,
    thumbnailPath TEXT NOT NULL DEFAULT ''
  ) STRICT;
  CREATE INDEX activityByState ON activity (state, date, startedAt);
  CREATE UNIQUE INDEX singleActiveActivity ON activity (state <> 'saved') WHERE state <> 'saved';

  CREATE TABLE recording (
    activityId TEXT PRIMARY KEY REFERENCES activity (id) ON DELETE CASCADE,
    stateChangedAt INTEGER NOT NULL,
    previousMovingMs INTEGER NOT NULL,
    lastFixAt INTEGER,
    lastUsableFixAt INTEGER,
    segment INTEGER NOT NULL,
    distantFixCount INTEGER NOT NULL,
    furthestSkippedFix TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE trackPoint (
    activityKey INTEGER NOT NULL REFERENCES activity (activityKey) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    latE7 INTEGER NOT NULL,
    lonE7 INTEGER NOT NULL,
    accuracyCm INTEGER NOT NULL,
    segment INTEGER NOT NULL,
    movingMs INTEGER NOT NULL,
    PRIMARY KEY (activityKey, t)
  ) STRICT, WITHOUT ROWID;
`;

export const ACTIVITY_TABLES = `
  CREATE TABLE activity (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    state TEXT NOT NULL,
    date TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    movingSec INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    kcal REAL NOT NULL,
    steps INTEGER
  ) STRICT;
  CREATE INDEX activityByState ON activity (state, date);
`;

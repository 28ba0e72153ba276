export const WATER_TABLES = `
  CREATE TABLE waterLog (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    timestamp INTEGER NOT NULL,
    ml REAL NOT NULL
  ) STRICT;
  CREATE INDEX waterLogByDate ON waterLog (date, timestamp);

  CREATE TABLE reminderSettings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    enabled INTEGER NOT NULL,
    intervalMin INTEGER NOT NULL,
    startTime TEXT NOT NULL,
    endTime TEXT NOT NULL,
    scheduledIds TEXT NOT NULL
  ) STRICT;
`;

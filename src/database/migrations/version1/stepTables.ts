export const STEP_TABLES = `
  CREATE TABLE dailySteps (
    date TEXT PRIMARY KEY,
    steps INTEGER NOT NULL,
    source TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
`;

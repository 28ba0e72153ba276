export const WATER_TABLES = `
  CREATE TABLE waterLog (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    timestamp INTEGER NOT NULL,
    ml INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX waterLogByDate ON waterLog (date, timestamp);
`;

export const BACKUP_TABLES = `
  CREATE TABLE lastExport (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    date TEXT NOT NULL
  ) STRICT;
`;

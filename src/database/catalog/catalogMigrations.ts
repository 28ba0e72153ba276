/** The catalog database holds no user data. Its rows are rebuilt from `assets/foods.csv`. */
export const CATALOG_MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE catalogImport (version TEXT NOT NULL, vocabulary TEXT NOT NULL) STRICT;

  CREATE TABLE catalogFood (
    sortKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    tokenText TEXT NOT NULL,
    candidateJson TEXT NOT NULL
  ) STRICT;

  CREATE TABLE catalogToken (
    tier INTEGER NOT NULL,
    token TEXT NOT NULL,
    sortKey INTEGER NOT NULL,
    PRIMARY KEY (tier, token, sortKey)
  ) STRICT, WITHOUT ROWID;
  `,
];

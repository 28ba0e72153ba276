/** The catalog database holds no user data. Its rows are rebuilt from `assets/foods.csv`. */
export const CATALOG_MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE catalogVersion (version TEXT NOT NULL) STRICT;

  CREATE TABLE catalogFood (
    sortKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    candidateJson TEXT NOT NULL
  ) STRICT;

  CREATE TABLE catalogToken (
    token TEXT NOT NULL,
    sortKey INTEGER NOT NULL,
    isName INTEGER NOT NULL,
    PRIMARY KEY (token, sortKey)
  ) STRICT, WITHOUT ROWID;
  `,
];

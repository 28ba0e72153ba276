export const FOOD_TABLES = `
  CREATE TABLE food (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    emoji TEXT NOT NULL,
    source TEXT NOT NULL,
    remoteId TEXT,
    baseUnit TEXT NOT NULL,
    kcalPer100 REAL NOT NULL,
    proteinPer100 REAL NOT NULL,
    carbPer100 REAL NOT NULL,
    fatPer100 REAL NOT NULL,
    lastUsedAt INTEGER
  ) STRICT;
  CREATE INDEX foodByLastUsedAt ON food (lastUsedAt);

  CREATE TABLE portion (
    foodId TEXT NOT NULL REFERENCES food (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    label TEXT NOT NULL,
    amount REAL NOT NULL,
    isCustom INTEGER NOT NULL,
    PRIMARY KEY (foodId, position)
  ) STRICT, WITHOUT ROWID;
`;

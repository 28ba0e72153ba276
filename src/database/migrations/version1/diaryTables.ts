/** The columns from `foodId` on are null together, for a quick-add entry. */
const SNAPSHOT_COLUMNS = `
  foodName TEXT NOT NULL,
  emoji TEXT NOT NULL,
  kcal REAL NOT NULL,
  proteinG REAL NOT NULL,
  carbG REAL NOT NULL,
  fatG REAL NOT NULL,
  foodId TEXT,
  portionId TEXT,
  portionLabel TEXT,
  portionAmount REAL,
  quantity REAL,
  baseUnit TEXT,
  kcalPer100 REAL,
  proteinPer100 REAL,
  carbPer100 REAL,
  fatPer100 REAL
`;

export const DIARY_TABLES = `
  CREATE TABLE diaryEntry (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    meal TEXT NOT NULL,
    status TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    ${SNAPSHOT_COLUMNS}
  ) STRICT;
  CREATE INDEX diaryEntryByDate ON diaryEntry (date, createdAt);
  CREATE INDEX diaryEntryByFood ON diaryEntry (foodId, createdAt);

  CREATE TABLE savedMeal (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE savedMealItem (
    savedMealId TEXT NOT NULL REFERENCES savedMeal (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    ${SNAPSHOT_COLUMNS},
    PRIMARY KEY (savedMealId, position)
  ) STRICT, WITHOUT ROWID;
`;

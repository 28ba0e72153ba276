export const PROFILE_TABLES = `
  CREATE TABLE profile (
    id TEXT PRIMARY KEY,
    sex TEXT NOT NULL,
    birthYear INTEGER NOT NULL,
    heightCm REAL NOT NULL,
    currentWeightKg REAL NOT NULL,
    goalWeightKg REAL NOT NULL,
    goalDirection TEXT NOT NULL,
    goalSetDate TEXT NOT NULL,
    activityLevel TEXT NOT NULL,
    unit TEXT NOT NULL,
    targetsManual INTEGER NOT NULL,
    waterGoalMl INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE dailyTargets (
    effectiveDate TEXT PRIMARY KEY,
    kcal REAL NOT NULL,
    proteinG REAL NOT NULL,
    carbG REAL NOT NULL,
    fatG REAL NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE weightEntry (
    date TEXT PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    weightKg REAL NOT NULL
  ) STRICT, WITHOUT ROWID;
`;

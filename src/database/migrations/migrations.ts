import { ACTIVITY_TABLES } from './version1/activityTables';
import { BACKUP_TABLES } from './version1/backupTables';
import { DIARY_TABLES } from './version1/diaryTables';
import { FOOD_TABLES } from './version1/foodTables';
import { PROFILE_TABLES } from './version1/profileTables';
import { STEP_TABLES } from './version1/stepTables';
import { WATER_TABLES } from './version1/waterTables';

/** The script at index N upgrades `user_version` N to N + 1. Never edit a released script. */
export const MIGRATIONS: readonly string[] = [
  [
    PROFILE_TABLES,
    FOOD_TABLES,
    DIARY_TABLES,
    WATER_TABLES,
    ACTIVITY_TABLES,
    STEP_TABLES,
    BACKUP_TABLES,
  ].join(''),
];

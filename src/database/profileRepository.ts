import { profileSchema, type Profile } from '../domain/profile/profile';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './sqlConnection';

type ProfileRow = Omit<Profile, 'targetsManual'> & { targetsManual: number };

const PROFILE_COLUMNS = profileSchema.keyof().options;

/** Returns null until onboarding is complete. */
export async function selectProfile(executor: SqlExecutor): Promise<Profile | null> {
  const [row] = await executor.selectRows<ProfileRow>('SELECT * FROM profile LIMIT 1');
  return row === undefined ? null : { ...row, targetsManual: row.targetsManual === 1 };
}

export async function selectRequiredProfile(executor: SqlExecutor): Promise<Profile> {
  const profile = await selectProfile(executor);
  if (profile === null) throw new Error('Table profile must have 1 row, found 0');
  return profile;
}

export function upsertProfile(executor: SqlExecutor, profile: Profile): Promise<void> {
  const row: ProfileRow = { ...profile, targetsManual: Number(profile.targetsManual) };
  return insertRows(executor, 'profile', PROFILE_COLUMNS, [row], { conflictColumn: 'id' });
}

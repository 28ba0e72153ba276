import type { SeedContext } from './seedContext';

export async function seedDiary(context: SeedContext): Promise<void> {}

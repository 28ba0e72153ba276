import type { SeedContext } from './seedContext';

export async function seedWater(context: SeedContext): Promise<void> {}

import type { SeedContext } from './seedContext';

export async function seedSteps(context: SeedContext): Promise<void> {}

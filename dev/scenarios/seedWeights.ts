import type { SeedContext } from './seedContext';

export async function seedWeights(context: SeedContext): Promise<void> {}

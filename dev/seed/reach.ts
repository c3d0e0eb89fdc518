import type { Plant } from './plant';

export async function seedReach(_plant: Plant): Promise<void> {}

import type { Plant } from './plant';

export async function seedKnowledge(_plant: Plant): Promise<void> {}

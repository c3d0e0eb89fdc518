import type { Plant } from './plant';

export async function seedInstructions(_plant: Plant): Promise<void> {}

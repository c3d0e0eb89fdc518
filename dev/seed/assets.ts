import type { Plant } from './plant';

export async function seedAssets(_plant: Plant): Promise<void> {}

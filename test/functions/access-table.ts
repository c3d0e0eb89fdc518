import type { Role } from '@nearhand/shared/core';
import type { Person, Plant } from '../../dev/seed/plant';

export const ALL_ROLES: Role[] = ['technician', 'expert', 'author', 'admin'];

export interface AccessRow {
  /** Written out here, not read from the operation, so that a change of access has to be made twice. */
  access: 'anyone' | 'signed-in' | Role[];
  /** For an operation on an existing record: makes one in `plant`, and gives a valid input that names it. */
  createInput?: (plant: Plant) => Promise<unknown>;
  /** Members whose role is admitted but whose record it is not. */
  nonOwners?: Person[];
}

/** By operation name. */
export type AccessRows = Record<string, AccessRow>;

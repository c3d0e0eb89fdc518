import type { Role } from '@nearhand/shared/core';
import type { Person, Plant } from '../../dev/seed/plant';

export const ALL_ROLES: Role[] = ['technician', 'expert', 'author', 'admin'];

export interface AccessRow {
  /** Duplicated from the operation on purpose, so that an accidental change fails the test. */
  access: 'anyone' | 'signed-in' | Role[];
  /** For operations on an existing record: creates one in `plant` and returns a valid input for it. */
  createInput?: (plant: Plant) => Promise<unknown>;
  /** Members who have an allowed role but do not own the record. */
  nonOwners?: Person[];
}

/** By operation name. */
export type AccessRows = Record<string, AccessRow>;

export const ROLES = ['technician', 'expert', 'author', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** Roles that may create assets, write instructions and review knowledge. */
export const EDITOR_ROLES: readonly Role[] = ['author', 'admin'];
export const ADMIN_ROLES: readonly Role[] = ['admin'];

export function isEditor(role: Role): boolean {
  return EDITOR_ROLES.includes(role);
}

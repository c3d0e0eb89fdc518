export const ROLES = ['technician', 'expert', 'author', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** Who may create assets, write instructions and review knowledge. */
export const EDITORS: readonly Role[] = ['author', 'admin'];
export const ADMINS: readonly Role[] = ['admin'];

export function isEditor(role: Role): boolean {
  return EDITORS.includes(role);
}

import { getEnrollmentOptions, type EnrollmentOptions, type Invitation } from '@nearhand/shared/accounts';
import type { AuditEntry, Organisation, Role, User } from '@nearhand/shared/core';
import { invokeOperation } from '../invoke-operation';
import { createSearchSource } from '../search-source';
import type { Source } from '../source.types';
import { createAsyncSource, createDocumentSource, createListSource, type Filter } from '../sources';

export interface UserFilter {
  search: string;
  role?: Role | null;
  /** Requires `role`, and an empty `search`. */
  skill?: string;
  includeRemoved?: boolean;
}

export function createUsersSource(
  orgId: string,
  { search, role, skill, includeRemoved }: UserFilter,
  limit: number,
): Source<User[]> {
  const where: Filter[] = [['orgId', '==', orgId]];
  if (!includeRemoved) where.push(['active', '==', true]);
  if (role) where.push(['role', '==', role]);
  if (skill) where.push(['skills', 'array-contains', skill]);
  return createSearchSource({ path: 'users', where, orderBy: [['name', 'asc']], limit }, search);
}

export function createInvitationsSource(orgId: string, limit: number): Source<Invitation[]> {
  return createListSource({
    path: 'invitations',
    where: [['orgId', '==', orgId]],
    orderBy: [['createdAt', 'desc']],
    limit,
  });
}

export function createAuditLogSource(orgId: string, limit: number): Source<AuditEntry[]> {
  return createListSource({
    path: 'auditLog',
    where: [['orgId', '==', orgId]],
    orderBy: [['at', 'desc']],
    limit,
  });
}

export function createOrganisationSource(orgId: string): Source<Organisation | null> {
  return createDocumentSource(`organisations/${orgId}`, { persist: true });
}

export function createEnrollmentOptionsSource(email: string): Source<EnrollmentOptions> {
  return createAsyncSource(`enrollment/${email}`, () => invokeOperation(getEnrollmentOptions, {}));
}

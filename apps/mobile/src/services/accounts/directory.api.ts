import { getEnrollmentOptions, type EnrollmentOptions, type Invitation } from '@nearhand/shared/accounts';
import {
  selectQueryToken,
  type AuditEntry,
  type Organisation,
  type Role,
  type User,
} from '@nearhand/shared/core';
import { invokeOperation } from '../invoke-operation';
import type { Source } from '../source.types';
import { createAsyncSource, createDocumentSource, createListSource, type Filter } from '../sources';

export interface UserFilter {
  search: string;
  role: Role | null;
}

export function createUsersSource(
  orgId: string,
  { search, role }: UserFilter,
  limit: number,
): Source<User[]> {
  const where: Filter[] = [
    ['orgId', '==', orgId],
    ['active', '==', true],
  ];
  const searchToken = selectQueryToken(search);
  if (role) where.push(['role', '==', role]);
  if (searchToken) where.push(['searchTokens', 'array-contains', searchToken]);
  return createListSource({ path: 'users', where, orderBy: [['name', 'asc']], limit });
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

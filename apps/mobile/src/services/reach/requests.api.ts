import type { User } from '@nearhand/shared/core';
import type { CallRequest } from '@nearhand/shared/reach';
import type { Source } from '../source.types';
import { createListSource, type Filter } from '../sources';

function buildMemberFilters(member: User): Filter[] {
  return [
    ['orgId', '==', member.orgId],
    ['memberIds', 'array-contains', member.id],
  ];
}

export function createRequestsSource(member: User, limit: number): Source<CallRequest[]> {
  return createListSource(
    { path: 'callRequests', where: buildMemberFilters(member), orderBy: [['createdAt', 'desc']], limit },
    { persist: true },
  );
}

/** Uses a query, so that another user's request and an unknown `requestId` both give an empty list. */
export function createRequestByIdSource(member: User, requestId: string): Source<CallRequest[]> {
  return createListSource({
    path: 'callRequests',
    where: [...buildMemberFilters(member), ['id', '==', requestId]],
    limit: 1,
  });
}

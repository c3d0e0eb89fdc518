import type { User } from '@nearhand/shared/core';
import type { CallRequest } from '@nearhand/shared/reach';
import type { Source } from '../source.types';
import { listSource, type Filter } from '../sources';

function ownRequests(member: User): Filter[] {
  return [['orgId', '==', member.orgId], ['memberIds', 'array-contains', member.id]];
}

export function requestsSource(member: User, limit: number): Source<CallRequest[]> {
  return listSource({ path: 'callRequests', where: ownRequests(member), orderBy: [['createdAt', 'desc']], limit }, { keep: true });
}

/** A query, so that someone else's link comes back empty, exactly as a made-up one does. */
export function linkedRequestSource(member: User, requestId: string): Source<CallRequest[]> {
  return listSource({ path: 'callRequests', where: [...ownRequests(member), ['id', '==', requestId]], limit: 1 });
}

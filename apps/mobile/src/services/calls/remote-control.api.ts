import {
  buildControlId,
  type ControlRequest,
  type ControlSubject,
  type RemoteControlGrant,
} from '@nearhand/shared/calls';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { getAppDependencies } from '../../config/dependencies';
import { generateId } from '../ids';
import type { Source } from '../source.types';
import { createListSource } from '../sources';

interface ControlCollections {
  remoteControlRequests: ControlRequest;
  remoteControlDenials: ControlRequest;
  remoteControlGrants: RemoteControlGrant;
}

/** Three scopes for each ordered pair of eight successive participants fit within this. */
const MAX_RECORD_COUNT = 200;

export function createControlSource<Name extends keyof ControlCollections>(
  collectionName: Name,
  call: { id: string; orgId: string },
): Source<ControlCollections[Name][]> {
  return createListSource({
    path: collectionName,
    where: [
      ['orgId', '==', call.orgId],
      ['callId', '==', call.id],
    ],
    limit: MAX_RECORD_COUNT,
  });
}

function writeRecord<Name extends keyof ControlCollections>(
  collectionName: Name,
  record: Omit<ControlCollections[Name], 'at'> & { id: string },
): Promise<void> {
  return setDoc(doc(getAppDependencies().firebase.db, collectionName, record.id), {
    ...record,
    at: serverTimestamp(),
  });
}

export function writeControlRequest(orgId: string, subject: ControlSubject): Promise<void> {
  return writeRecord('remoteControlRequests', {
    ...subject,
    id: buildControlId(subject),
    orgId,
    requestId: generateId(),
  });
}

export function writeControlDenial(request: ControlRequest): Promise<void> {
  return writeRecord('remoteControlDenials', request);
}

/** Local listeners see the write at once, so a revocation takes effect on this device even while offline. */
export function writeControlGrant(
  request: ControlRequest,
  state: RemoteControlGrant['state'],
): Promise<void> {
  return writeRecord('remoteControlGrants', { ...request, state });
}

// Signalling, call chat and remote control.
match /calls/{callId}/signals/{endpointId} {
  function isValidSignal(signal) {
    return hasExactly(['orgId', 'endpointId', 'userId', 'generation', 'handshakes', 'expiresAt'])
      && signal.orgId == getCall(callId).orgId && signal.endpointId == endpointId && isMe(signal.userId)
      && signal.generation is int && signal.expiresAt is timestamp
      && signal.handshakes is map && signal.handshakes.size() <= 20;
  }
  allow read: if isCallParticipant(callId);
  allow create: if isLiveCallParticipant(callId) && isValidSignal(request.resource.data);
  allow update: if isMe(resource.data.userId) && isLiveCallParticipant(callId) && isValidSignal(request.resource.data);
  allow delete: if isMe(resource.data.userId) && inOrg(resource.data.orgId);
}

match /calls/{callId}/messages/{messageId} {
  // `joinedIds` lags by one function run, so it applies only once the call is over.
  function canUseChat() {
    return isCallParticipant(callId)
      && (getCall(callId).state in ['ringing', 'active'] || request.auth.uid in getCall(callId).joinedIds);
  }
  allow read: if canUseChat();
  allow create: if canUseChat() && isValidMessage(messageId, getCall(callId).orgId)
    && request.resource.data.callId == callId && request.resource.data.threadId == null;
}

// A request, its denial and its grant have the same ID, which binds all four of its parts.
function isValidControlRecord(controlId, extraFields) {
  let record = request.resource.data;
  return hasExactly(['id', 'orgId', 'callId', 'controllerId', 'targetId', 'scope', 'requestId', 'at'].concat(extraFields))
    && record.id == controlId && controlId == [record.callId, record.controllerId, record.targetId, record.scope].join('_')
    && record.orgId == getCall(record.callId).orgId
    && getCall(record.callId).participantIds.hasAll([record.controllerId, record.targetId])
    && record.controllerId != record.targetId
    && record.scope in ['camera', 'flashlight', 'zoom']
    && isText(record.requestId, 64) && record.at == request.time;
}

match /remoteControlRequests/{controlId} {
  allow read: if isCallParticipant(resource.data.callId);
  allow create, update: if isMe(request.resource.data.controllerId)
    && isLiveCallParticipant(request.resource.data.callId) && isValidControlRecord(controlId, []);
}

match /remoteControlDenials/{controlId} {
  allow read: if isCallParticipant(resource.data.callId);
  allow create, update: if isMe(request.resource.data.targetId)
    && isLiveCallParticipant(request.resource.data.callId) && isValidControlRecord(controlId, []);
}

match /remoteControlGrants/{controlId} {
  function isAllowedState(grant) {
    return (grant.state == 'granted' && isLiveCallParticipant(grant.callId))
      || (grant.state == 'revoked' && isCallParticipant(grant.callId));
  }
  allow read: if isCallParticipant(resource.data.callId);
  allow create, update: if isMe(request.resource.data.targetId)
    && isAllowedState(request.resource.data) && isValidControlRecord(controlId, ['state']);
}

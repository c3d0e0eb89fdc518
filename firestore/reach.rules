// Presence, calls, call requests and message threads.
function getCall(callId) {
  return get(/databases/$(database)/documents/calls/$(callId)).data;
}
function isCallParticipant(callId) {
  return inOrg(getCall(callId).orgId) && request.auth.uid in getCall(callId).participantIds;
}
function isLiveCallParticipant(callId) {
  return isCallParticipant(callId) && getCall(callId).state in ['ringing', 'active'];
}
function isValidMessage(messageId, orgId) {
  let message = request.resource.data;
  return hasExactly(['id', 'orgId', 'threadId', 'callId', 'senderId', 'senderName', 'text', 'sentAt'])
    && message.id == messageId && message.orgId == orgId
    && isMe(message.senderId) && message.senderName == me().name
    && isText(message.text, 2000) && message.text.size() > 0
    && message.sentAt == request.time;
}

match /presence/{uid} {
  allow read: if inOrg(resource.data.orgId);
  allow create, update: if isMe(uid) && inOrg(request.resource.data.orgId)
    && hasExactly(['id', 'orgId', 'role', 'state', 'lastSeen'])
    && request.resource.data.id == uid
    && request.resource.data.role == me().role
    && request.resource.data.state in ['online', 'busy', 'offline']
    && request.resource.data.lastSeen == request.time;
}

match /calls/{callId} {
  function hasInitialState(call) {
    return call.id == callId && call.mediaSessionId == callId && callId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,47}')
      && call.state == 'ringing' && call.startedAt == request.time && call.lowBandwidth == false
      && call.joinedIds == [call.hostId] && call.missedIds == [] && call.addedAt == {}
      && [call.endReason, call.outcome, call.answeredAt, call.endedAt] == [null, null, null, null];
  }
  function hasValidParticipants(call) {
    return call.calleeIds.size() >= 1 && call.calleeIds.size() <= 5
      && call.participantIds == [call.hostId].concat(call.calleeIds)
      && call.names.size() == call.participantIds.size() && call.names.keys().hasOnly(call.participantIds)
      && call.names[call.hostId] == me().name && call.names.values().join('').size() <= 1200
      && call.fieldId in call.participantIds && isText(call.hostDeviceId, 64);
  }
  function isValidJob(job) {
    return job.keys().hasOnly(['title', 'step', 'answer'])
      && isText(job.title, 200) && job.step is int && isTextOrNull(job.answer, 200);
  }
  function hasValidSubject(call) {
    return isTextOrNull(call.assetId, 128) && isTextOrNull(call.runId, 128) && isTextOrNull(call.assetTag, 200)
      && (call.job == null || isValidJob(call.job));
  }
  // Only the recipient can answer a request, and only while it is pending and unexpired.
  function answersPendingRequest(call) {
    let callRequest = get(/databases/$(database)/documents/callRequests/$(call.requestId)).data;
    return callRequest.toId == call.hostId && call.calleeIds == [callRequest.fromId]
      && callRequest.state == 'pending' && request.time.toMillis() < callRequest.expiresAt
      && call.note in [null, callRequest.note];
  }

  // A call about an asset is part of that asset's history, which the whole organisation reads.
  allow read: if inOrg(resource.data.orgId) && (
    request.auth.uid in resource.data.participantIds
    || request.auth.uid in resource.data.missedIds
    || request.auth.uid in resource.data.calleeIds
    || resource.data.assetId is string);
  // The host's party document is required, because its trigger schedules the ring timeout.
  allow create: if isMe(request.resource.data.hostId) && inOrg(request.resource.data.orgId)
    && hasExactly(['id', 'orgId', 'hostId', 'hostDeviceId', 'fieldId', 'calleeIds', 'participantIds', 'names',
      'addedAt', 'joinedIds', 'missedIds', 'assetId', 'assetTag', 'runId', 'job', 'requestId', 'note', 'state',
      'endReason', 'lowBandwidth', 'outcome', 'mediaSessionId', 'startedAt', 'answeredAt', 'endedAt'])
    && hasInitialState(request.resource.data)
    && hasValidParticipants(request.resource.data)
    && hasValidSubject(request.resource.data)
    && (request.resource.data.requestId == null
      ? request.resource.data.note == null
      : answersPendingRequest(request.resource.data))
    && existsAfter(/databases/$(database)/documents/calls/$(callId)/parties/$(request.auth.uid));

  match /parties/{uid} {
    function getCallAfterWrite() {
      return getAfter(/databases/$(database)/documents/calls/$(callId)).data;
    }
    function isOwnValidParty(party, call) {
      return isMe(uid) && inOrg(call.orgId) && uid in call.participantIds
        && hasExactly(['id', 'orgId', 'status', 'deviceId', 'lowBandwidth', 'joinedAt', 'changedAt', 'seenAt'])
        && party.id == uid && party.orgId == call.orgId
        && isText(party.deviceId, 64) && party.lowBandwidth is bool && party.seenAt == request.time;
    }
    // A ring can be answered for 45 s. `joinedAt` is set by the first join and never changes.
    function repliesToRing(party, call, previousJoinedAt) {
      return call.state in ['ringing', 'active']
        && request.time.toMillis() < call.addedAt.get(uid, call.startedAt.toMillis()) + 45000
        && party.status in ['joined', 'declined', 'busy'] && party.changedAt == request.time
        && party.joinedAt == (previousJoinedAt == null && party.status == 'joined' ? request.time : previousJoinedAt);
    }
    function updatesJoinedParty(party) {
      return resource.data.status == 'joined' && (
        changesOnly(['seenAt', 'lowBandwidth', 'deviceId'])
        || (party.status in ['left', 'crossed'] && party.changedAt == request.time
          && party.joinedAt == resource.data.joinedAt));
    }
    function isRungAgain(call) {
      return resource.data.changedAt.toMillis() < call.addedAt.get(uid, 0);
    }

    allow read: if isCallParticipant(callId);
    allow create: if isOwnValidParty(request.resource.data, getCallAfterWrite())
      && repliesToRing(request.resource.data, getCallAfterWrite(), null);
    allow update: if isOwnValidParty(request.resource.data, getCall(callId)) && (
      updatesJoinedParty(request.resource.data)
      || (isRungAgain(getCall(callId)) && repliesToRing(request.resource.data, getCall(callId), resource.data.joinedAt)));
  }
}

// The `startedAt` of the newest missed call that the user has seen.
match /callHistoryCursors/{uid} {
  allow get: if isMe(uid) && inOrg(me().orgId);
  allow create, update: if isMe(uid) && inOrg(request.resource.data.orgId)
    && hasExactly(['orgId', 'seenUpTo']) && request.resource.data.seenUpTo is int;
}

match /callRequests/{requestId} {
  allow read: if inOrg(resource.data.orgId) && request.auth.uid in resource.data.memberIds;
}

match /threads/{threadId} {
  function getThread() {
    return get(/databases/$(database)/documents/threads/$(threadId)).data;
  }
  function isThreadMember(thread) {
    return inOrg(thread.orgId) && request.auth.uid in thread.memberIds;
  }

  allow read: if isThreadMember(resource.data);

  match /messages/{messageId} {
    allow read: if isThreadMember(getThread());
    allow create: if isThreadMember(getThread()) && isValidMessage(messageId, getThread().orgId)
      && request.resource.data.threadId == threadId && request.resource.data.callId == null;
  }

  match /receipts/{uid} {
    function isOwnValidReceipt(receipt) {
      return isMe(uid) && isThreadMember(getThread())
        && receipt.keys().hasOnly(['id', 'orgId', 'deliveredUpTo', 'deliveredAt', 'readUpTo'])
        && receipt.id == uid && receipt.orgId == getThread().orgId && receipt.deliveredAt == request.time
        && receipt.deliveredUpTo is int && receipt.deliveredUpTo <= request.time.toMillis()
        && receipt.get('readUpTo', 0) is int
        && receipt.get('readUpTo', 0) >= 0 && receipt.get('readUpTo', 0) <= receipt.deliveredUpTo;
    }

    allow read: if isThreadMember(getThread());
    allow create: if isOwnValidReceipt(request.resource.data);
    allow update: if isOwnValidReceipt(request.resource.data)
      && request.resource.data.deliveredUpTo >= resource.data.deliveredUpTo
      && request.resource.data.get('readUpTo', 0) >= resource.data.get('readUpTo', 0);
  }
}

rules_version = '2';

// Every request that no rule below allows is denied. Cloud Functions use the Admin SDK and bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token stays valid for an hour, so the user document is checked too: removal and demotion apply immediately.
    function me() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }
    function isMe(uid) {
      return request.auth != null && request.auth.uid == uid;
    }
    function inOrg(orgId) {
      return request.auth != null && request.auth.token.get('orgId', '') == orgId && me().active && me().orgId == orgId;
    }
    function hasRole(orgId, roles) {
      return inOrg(orgId) && request.auth.token.role in roles && me().role in roles;
    }
    function isEditor(orgId) {
      return hasRole(orgId, ['author', 'admin']);
    }
    function isAdmin(orgId) {
      return hasRole(orgId, ['admin']);
    }

    function hasExactly(fields) {
      return request.resource.data.keys().hasAll(fields) && request.resource.data.keys().hasOnly(fields);
    }
    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }
    function isText(value, longest) {
      return value is string && value.size() <= longest;
    }
    function isTextOrNull(value, longest) {
      return value == null || isText(value, longest);
    }

    // Accounts. Only the server writes these collections, so clients cannot set a role or plan.
    match /organisations/{orgId} {
      allow get: if inOrg(orgId);
    }
    match /users/{uid} {
      // A removed user can still read their own document, so their open app detects the removal.
      allow get: if isMe(uid) || inOrg(resource.data.orgId);
      allow list: if inOrg(resource.data.orgId);
    }
    match /invitations/{invitationId} {
      allow read: if isAdmin(resource.data.orgId);
    }
    match /auditLog/{entryId} {
      allow read: if isAdmin(resource.data.orgId);
    }

    // Assets are shared records, so only the server writes them.
    // assetTags, deletedAssets and brokerAccounts have no rule: clients can neither read nor write them.
    match /assets/{assetId} {
      // A member may read a missing document, so that an open screen observes the deletion.
      allow get: if inOrg(resource == null ? me().orgId : resource.data.orgId);
      allow list: if inOrg(resource.data.orgId);
    }
    match /assetCatalogs/{orgId} {
      allow get: if inOrg(orgId);
    }
    match /runWriteOffs/{runId} {
      allow get: if inOrg(resource == null ? me().orgId : resource.data.orgId);
      allow list: if inOrg(resource.data.orgId);
    }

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

    // Instructions are shared between authors, so only the server writes them. Only editors read drafts.
    match /instructions/{instructionId} {
      // A listener on a discarded draft receives "missing" instead of a permission error.
      allow get: if request.auth != null && resource == null;
      allow read: if isEditor(resource.data.orgId)
        || (inOrg(resource.data.orgId) && resource.data.state in ['published', 'archived']);
    }
    match /instructionVersions/{versionId} {
      allow read: if isEditor(resource.data.orgId) || (inOrg(resource.data.orgId) && resource.data.published == true);
    }
    match /instructionSteps/{chunkId} {
      allow read: if isEditor(resource.data.orgId) || (inOrg(resource.data.orgId) && resource.data.published == true);
    }

    // Knowledge. Only the server writes these collections. The search index (knowledgeIndexes) has no client access.
    function canReadKnowledgeItem(item) {
      return (inOrg(item.orgId) && item.state == 'published') || isEditor(item.orgId);
    }
    match /knowledgeItems/{itemId} {
      allow read: if canReadKnowledgeItem(resource.data);
    }
    match /knowledgeChunks/{chunkId} {
      allow read: if canReadKnowledgeItem(get(/databases/$(database)/documents/knowledgeItems/$(resource.data.itemId)).data);
    }
    match /knowledgeSuggestions/{suggestionId} {
      allow read: if isEditor(resource.data.orgId);
    }

    // Annotations and whiteboards of a call. Participants read them, and each document is written only by its author.
    // Writes are accepted after the call ends, because a slow link can deliver the last stroke late.
    function isOwnCallRecord(recordId, fields) {
      let record = request.resource.data;
      return hasExactly(['formatVersion', 'id', 'orgId', 'callId', 'authorId', 'createdAt'].concat(fields))
        && record.formatVersion == 1 && record.id == recordId && record.createdAt is number
        && isMe(record.authorId) && inOrg(record.orgId) && isCallParticipant(record.callId);
    }
    function isStoredByMe() {
      return isMe(resource.data.authorId) && isCallParticipant(resource.data.callId);
    }
    // The SDK repeats a write whose acknowledgement was lost, so a repeated create or delete must succeed.
    function isRepeatedCreate() {
      return isStoredByMe() && request.resource.data == resource.data;
    }
    function isOwnOrRepeatedDelete() {
      return resource == null ? request.auth != null : isStoredByMe();
    }
    function isValidShape(shape) {
      return shape.kind in ['arrow', 'circle', 'freehand', 'text']
        && shape.color in ['red', 'amber', 'green', 'blue', 'purple', 'teal']
        && shape.points is list && shape.points.size() >= 2 && shape.points.size() <= 1000
        && isTextOrNull(shape.text, 120);
    }

    match /annotations/{annotationId} {
      allow read: if isCallParticipant(resource.data.callId);
      allow create: if isOwnCallRecord(annotationId,
          ['kind', 'color', 'points', 'text', 'authorName', 'subjectId', 'frameCaptureId', 'anchor'])
        && isValidShape(request.resource.data)
        && request.resource.data.authorName == me().name
        && isText(request.resource.data.subjectId, 128)
        && isText(request.resource.data.frameCaptureId, 128)
        && (request.resource.data.anchor == null || request.resource.data.anchor.keys().hasOnly(['x', 'y', 'z']));
      allow update: if isRepeatedCreate();
      allow delete: if isOwnOrRepeatedDelete();
    }

    match /frameCaptures/{frameId} {
      allow read: if isCallParticipant(resource.data.callId);
      allow create: if isOwnCallRecord(frameId, ['width', 'height', 'jpegBase64', 'subjectId'])
        && request.resource.data.width is int && request.resource.data.height is int
        && isText(request.resource.data.jpegBase64, 900000)
        && isText(request.resource.data.subjectId, 128);
      allow update: if isRepeatedCreate();
    }

    match /whiteboardItems/{itemId} {
      function isValidDrawing(item) {
        return item.kind in ['stroke', 'text'] && item.data.keys().hasOnly(['kind', 'color', 'points', 'text', 'sheet'])
          && isValidShape(item.data) && item.data.sheet.keys().hasOnly(['fileId', 'page']);
      }
      function isValidFile(item) {
        return item.kind in ['image', 'pdf'] && item.data.keys().hasOnly(['storageKey', 'name'])
          && isText(item.data.name, 200) && isText(item.data.storageKey, 400)
          && item.data.storageKey.split('/')[0] == item.orgId;
      }
      allow read: if isCallParticipant(resource.data.callId);
      allow create: if isOwnCallRecord(itemId, ['kind', 'data'])
        && (isValidDrawing(request.resource.data) || isValidFile(request.resource.data));
      allow update: if isRepeatedCreate();
      allow delete: if isOwnOrRepeatedDelete();
    }

    // Freezing, page turns and "clear" are recorded here, so they never touch another participant's document.
    match /participantViews/{viewId} {
      allow read: if isCallParticipant(resource.data.callId);
      allow create, update: if isOwnCallRecord(viewId, ['freeze', 'board', 'clearedUntil'])
        && viewId == request.resource.data.callId + '_' + request.auth.uid
        && request.resource.data.freeze is map && request.resource.data.board is map
        && request.resource.data.clearedUntil is map;
    }

    // Runs and captures have client-generated ids and are written only by their owner. Neither references its
    // instruction or asset, so work done offline is accepted even if those were archived or deleted meanwhile.
    match /runs/{runId} {
      function isValidRun(run) {
        return hasExactly(['id', 'orgId', 'instructionId', 'instructionTitle', 'version', 'stepCount', 'assetId',
            'assetTag', 'assetName', 'technicianId', 'technicianName', 'state', 'currentStepId', 'currentStepOrder',
            'stepShownAt', 'entry', 'answers', 'boards', 'outOfRange', 'abortReason', 'revision', 'startedAt', 'finishedAt'])
          && run.id == runId
          && isText(run.instructionId, 128) && isText(run.instructionTitle, 400)
          && run.version is int && run.version >= 1 && run.stepCount is int
          && isTextOrNull(run.assetId, 128) && isTextOrNull(run.assetTag, 400) && isTextOrNull(run.assetName, 400)
          && isText(run.technicianName, 400)
          && isTextOrNull(run.currentStepId, 128) && run.currentStepOrder is int && run.stepShownAt is number
          && run.entry is map && run.answers is list && run.boards is map && run.outOfRange is bool
          && isTextOrNull(run.abortReason, 2000)
          && run.revision is int && run.startedAt is number
          && (run.state == 'in_progress'
            ? run.finishedAt == null
            : run.state in ['completed', 'aborted'] && run.finishedAt is number);
      }

      // The outbox reads a run in a transaction before its first write, when it does not exist yet.
      allow get: if resource == null ? inOrg(request.auth.token.orgId) : inOrg(resource.data.orgId);
      allow list: if inOrg(resource.data.orgId);
      allow create: if isMe(request.resource.data.technicianId) && inOrg(request.resource.data.orgId)
        && isValidRun(request.resource.data);
      allow update: if isMe(resource.data.technicianId) && inOrg(resource.data.orgId)
        && resource.data.state == 'in_progress'
        && changesOnly(['state', 'currentStepId', 'currentStepOrder', 'stepShownAt', 'entry', 'answers', 'boards',
          'outOfRange', 'abortReason', 'revision', 'finishedAt'])
        && isValidRun(request.resource.data)
        && request.resource.data.revision > resource.data.revision
        && request.resource.data.answers.size() >= resource.data.answers.size();
    }

    match /captures/{captureId} {
      function isValidPosition(lat, lng) {
        return (lat == null && lng == null)
          || (lat is number && lng is number && math.abs(lat) <= 90 && math.abs(lng) <= 180);
      }
      function isValidCapture(capture) {
        return hasExactly(['id', 'orgId', 'takerId', 'takerName', 'runId', 'stepId', 'callId', 'assetId', 'label',
            'type', 'storageKey', 'size', 'thumbnail', 'durationSec', 'lat', 'lng', 'takenAt', 'uploadState'])
          && capture.id == captureId && isText(capture.takerName, 400) && isTextOrNull(capture.label, 400)
          && isTextOrNull(capture.runId, 128) && isTextOrNull(capture.stepId, 128)
          && isTextOrNull(capture.callId, 128) && isTextOrNull(capture.assetId, 128)
          && capture.type in ['photo', 'video']
          && capture.storageKey.replace('[.](jpg|mp4|m4v|mov|webm)$', '')
            == capture.orgId + '/captures/' + captureId + '/' + capture.type
          && capture.size is int && capture.size > 0
          // Only inline data is allowed: a remote URL would make every viewer's device contact that host.
          && (capture.thumbnail == null
            || (isText(capture.thumbnail, 60000) && capture.thumbnail.matches('data:image/jpeg;base64,.*')))
          && (capture.durationSec == null || capture.durationSec is number)
          && isValidPosition(capture.lat, capture.lng)
          && capture.takenAt is number
          && (capture.callId == null || isCallParticipant(capture.callId));
      }
      // Evidence of a run or an asset is open to the organisation. A capture that belongs only to a call is as
      // private as that call. `capturesMediaPolicy` applies the same condition to the file.
      function canReadCapture(capture) {
        return inOrg(capture.orgId)
          && (capture.runId != null || capture.assetId != null || capture.callId == null
            || getCall(capture.callId).assetId != null || isCallParticipant(capture.callId));
      }

      allow get: if resource == null ? inOrg(request.auth.token.orgId) : canReadCapture(resource.data);
      allow list: if canReadCapture(resource.data);
      allow create: if isMe(request.resource.data.takerId) && inOrg(request.resource.data.orgId)
        && request.resource.data.uploadState == 'queued'
        && isValidCapture(request.resource.data);
      // `done` is terminal. Writing `done` again is a no-op, so a replay succeeds.
      allow update: if isMe(resource.data.takerId) && inOrg(resource.data.orgId)
        && changesOnly(['uploadState'])
        && request.resource.data.uploadState
          in (resource.data.uploadState == 'done' ? ['done'] : ['queued', 'uploading', 'done', 'failed']);
    }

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
  }
}

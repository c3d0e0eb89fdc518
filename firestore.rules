rules_version = '2';

// Every request that no rule below allows is denied. Cloud Functions use the Admin SDK and bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // A token lives for an hour, so the user's own document is checked too: removal and demotion bite at once.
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

    // Accounts. Only the server writes these, so nobody gives themselves a role or a plan.
    match /organisations/{orgId} {
      allow get: if inOrg(orgId);
    }
    match /users/{uid} {
      // A removed person still reads their own document: that is how their open app learns of it.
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
          && capture.takenAt is number;
      }

      allow get: if resource == null ? inOrg(request.auth.token.orgId) : inOrg(resource.data.orgId);
      allow list: if inOrg(resource.data.orgId);
      allow create: if isMe(request.resource.data.takerId) && inOrg(request.resource.data.orgId)
        && request.resource.data.uploadState == 'queued'
        && isValidCapture(request.resource.data);
      // `done` is terminal. Writing `done` again is a no-op, so a replay succeeds.
      allow update: if isMe(resource.data.takerId) && inOrg(resource.data.orgId)
        && changesOnly(['uploadState'])
        && request.resource.data.uploadState
          in (resource.data.uploadState == 'done' ? ['done'] : ['queued', 'uploading', 'done', 'failed']);
    }
  }
}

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

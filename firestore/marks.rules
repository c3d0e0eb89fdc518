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

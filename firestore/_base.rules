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

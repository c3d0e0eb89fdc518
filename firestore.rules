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
  }
}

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

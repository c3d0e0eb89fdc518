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

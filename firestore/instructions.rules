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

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

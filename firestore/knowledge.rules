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

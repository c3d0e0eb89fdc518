export interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

function getFieldKeys({ fields }: CompositeIndex): string[] {
  return fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
}

/** Firestore serves a query from one index, or merges several that end with the query's sort field. */
export function isIndexCovered(required: CompositeIndex, declaredIndexes: CompositeIndex[]): boolean {
  const requiredKeys = getFieldKeys(required);
  const coveredKeys = declaredIndexes
    .filter((index) => index.collectionGroup === required.collectionGroup)
    .filter((index) => index.queryScope === required.queryScope)
    .map(getFieldKeys)
    .filter((keys) => keys.at(-1) === requiredKeys.at(-1) && keys.every((key) => requiredKeys.includes(key)))
    .flat();
  return requiredKeys.every((key) => coveredKeys.includes(key));
}

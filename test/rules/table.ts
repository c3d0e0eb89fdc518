import type { WhereFilterOp } from 'firebase/firestore/lite';

export { serverTimestamp, Timestamp } from 'firebase/firestore/lite';

export const ORG = 'plant';

/** Each actor's uid is its name. */
export const ACTORS = {
  owner: { orgId: ORG, role: 'technician' },
  /** The other participant of the owner's call or thread. */
  peer: { orgId: ORG, role: 'expert' },
  technician: { orgId: ORG, role: 'technician' },
  expert: { orgId: ORG, role: 'expert' },
  author: { orgId: ORG, role: 'author' },
  admin: { orgId: ORG, role: 'admin' },
  outsider: { orgId: 'elsewhere', role: 'admin' },
} as const;

/**
 * `removedOwner` is the owner after removal, on a token that has not expired. The table also tries an admin
 * demoted on such a token, who must get exactly what `technician` gets.
 */
export type Actor = keyof typeof ACTORS | 'signedOut' | 'removedOwner';
export const MEMBERS: Actor[] = ['owner', 'peer', 'technician', 'expert', 'author', 'admin'];

export const VERBS = ['get', 'list', 'create', 'update', 'delete'] as const;
export type Verb = (typeof VERBS)[number];
type Fields = Record<string, unknown>;

export interface WriteCase {
  name: string;
  /** Defaults to `owner`. */
  actor?: Actor;
  /** Merged into the row's `data`. */
  create?: Fields;
  update?: Fields;
  /** Merged into the stored document before an update. */
  stored?: Fields;
  /** Merged into the row's `existingDocuments`. */
  existingDocuments?: Record<string, Fields>;
}

export interface RuleRow {
  /** Distinguishes several rows for one collection. */
  name?: string;
  path: string;
  /** A valid document, as the owner would create it. */
  data: Fields;
  /** A valid update. */
  validUpdate: Fields;
  /** Other documents that the rules look up, by path. */
  existingDocuments?: Record<string, Fields>;
  /** The query filters that the app uses. Defaults to `orgId == ORG`. */
  where?: [string, WhereFilterOp, unknown][];
  /** Every actor that is not listed must be denied. */
  allow: Partial<Record<Verb, Actor[]>>;
  /** The field that names the owner. The table forges it, along with `orgId`, `role`, `plan` and an unknown field. */
  ownerField?: string;
  denied?: WriteCase[];
  allowed?: WriteCase[];
}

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
  /** The owner, unless named. */
  actor?: Actor;
  /** Laid over the row's document. */
  create?: Fields;
  update?: Fields;
  /** Laid over the stored document before an update. */
  stored?: Fields;
  /** Laid over the row's `given`. */
  existingDocuments?: Record<string, Fields>;
}

export interface RuleRow {
  /** Tells apart several rows of one collection. */
  name?: string;
  path: string;
  /** A valid document, as the owner would create it. */
  data: Fields;
  /** A valid update. */
  validUpdate: Fields;
  /** Other documents that the rules look up, by path. */
  existingDocuments?: Record<string, Fields>;
  /** The filters with which the app lists the collection. `orgId == ORG` unless named. */
  where?: [string, WhereFilterOp, unknown][];
  /** Whoever is not named is refused. */
  allow: Partial<Record<Verb, Actor[]>>;
  /** The field that names the owner. The table forges it, along with `orgId`, `role`, `plan` and an unknown field. */
  ownerField?: string;
  denied?: WriteCase[];
  allowed?: WriteCase[];
}

import {
  matchTags,
  removeDuplicateAssets,
  tagSchema,
  type Asset,
  type TagMatch,
} from '@nearhand/shared/assets';
import type { User } from '@nearhand/shared/core';
import { toAppError } from '../errors';
import { fetchAssetsByTags } from './assets.api';
import { readCachedAssets } from './cached-assets';

const MAX_CANDIDATE_COUNT = 10;
const SERVER_TIMEOUT_MS = 8000;

/** Returns null when the server is unreachable or does not respond within SERVER_TIMEOUT_MS. */
async function fetchMatches(orgId: string, tags: string[]): Promise<Asset[] | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), SERVER_TIMEOUT_MS);
  });
  try {
    return await Promise.race([fetchAssetsByTags(orgId, tags), timeout]);
  } catch (error) {
    if (toAppError(error).kind === 'unavailable') return null;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/** Prefers the server, because a cached tag may have been reassigned. `verified` is false for a cache result. */
export async function lookUpTags(
  member: User,
  texts: readonly string[],
  online: boolean,
): Promise<{ match: TagMatch<Asset>; verified: boolean }> {
  const tags = texts.flatMap((text) => tagSchema.safeParse(text).data ?? []).slice(0, MAX_CANDIDATE_COUNT);
  if (tags.length === 0) return { match: { kind: 'none' }, verified: true };
  const serverAssets = online ? await fetchMatches(member.orgId, tags) : null;
  const assets = serverAssets ?? (await readCachedAssets(member)).map(({ asset }) => asset);
  return { match: matchTags(tags, removeDuplicateAssets(assets)), verified: serverAssets !== null };
}

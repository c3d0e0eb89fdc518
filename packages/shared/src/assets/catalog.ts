import { AppError } from '../core';
import type { AssetCatalog, AssetFields, AssetGroup } from './asset.types';

export const MAX_GROUP_COUNT = 1000;

type GroupFields = Pick<AssetFields, 'site' | 'type'>;

/** Counts assets by a case-insensitive group name. The first spelling of a name is canonical. */
class GroupCounter {
  private readonly groupsByKey: Map<string, AssetGroup>;

  constructor(groups: readonly AssetGroup[] = []) {
    this.groupsByKey = new Map(groups.map((group) => [group.name.toLowerCase(), group]));
  }

  /** Returns the canonical spelling of `name`. An empty name is not counted. */
  changeCount(name: string, delta: number): string {
    const key = name.toLowerCase();
    const group = this.groupsByKey.get(key) ?? { name, count: 0 };
    const count = group.count + delta;
    if (name && count > 0) this.groupsByKey.set(key, { name: group.name, count });
    else this.groupsByKey.delete(key);
    return group.name;
  }

  /** Sorted by descending count, then by name. */
  listGroups(): AssetGroup[] {
    if (this.groupsByKey.size > MAX_GROUP_COUNT) {
      throw new AppError('failed-precondition', 'assets.errors.tooManyGroups', { max: MAX_GROUP_COUNT });
    }
    return [...this.groupsByKey.values()].sort((a, b) => b.count - a.count || (a.name < b.name ? -1 : 1));
  }
}

/** Applies asset additions and removals to an organisation's stored catalog. */
export class CatalogBuilder {
  private readonly sites: GroupCounter;
  private readonly types: GroupCounter;
  private total: number;

  constructor(
    private readonly orgId: string,
    stored?: AssetCatalog,
  ) {
    this.sites = new GroupCounter(stored?.sites);
    this.types = new GroupCounter(stored?.types);
    this.total = stored?.total ?? 0;
  }

  /** Returns `asset` with the canonical spelling of its site and type, so that "pump" becomes "Pump". */
  addAsset<Fields extends GroupFields>(asset: Fields): Fields {
    this.total += 1;
    return {
      ...asset,
      site: this.sites.changeCount(asset.site, 1),
      type: this.types.changeCount(asset.type, 1),
    };
  }

  removeAsset({ site, type }: GroupFields): void {
    this.total -= 1;
    this.sites.changeCount(site, -1);
    this.types.changeCount(type, -1);
  }

  buildCatalog(): AssetCatalog {
    return {
      orgId: this.orgId,
      total: this.total,
      sites: this.sites.listGroups(),
      types: this.types.listGroups(),
    };
  }
}

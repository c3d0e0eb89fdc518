export const NAMEPLATE_FIELDS = ['manufacturer', 'model', 'serial', 'power', 'voltage', 'speed'] as const;
export type NameplateField = (typeof NAMEPLATE_FIELDS)[number];
export type Nameplate = Record<NameplateField, string | null>;

/** The normal range of one sensor metric, in the unit that the sensor sends. */
export interface MetricLimit {
  metric: string;
  min: number | null;
  max: number | null;
}

/** What a person or an import says about an asset. */
export interface AssetFields {
  tag: string;
  name: string;
  /** Empty when not known, as is `site`. */
  type: string;
  site: string;
  location: { lat: number; lng: number } | null;
  iotDeviceId: string | null;
  nameplate: Nameplate;
  limits: MetricLimit[];
}

/** `assets/{id}`, written only by the server. */
export interface Asset extends AssetFields {
  id: string;
  orgId: string;
  /** The storage key of its glTF model. */
  modelUrl: string | null;
  photoKey: string | null;
  revision: number;
  createdBy: string;
  updatedAt: number;
}

export type AssetRef = Pick<Asset, 'id' | 'tag' | 'name'>;

export interface AssetGroup {
  name: string;
  count: number;
}

/** `assetCatalogs/{orgId}`: the sites and types in use, so that the filters cost one read. */
export interface AssetCatalog {
  orgId: string;
  total: number;
  sites: AssetGroup[];
  types: AssetGroup[];
}

export interface AssetFilter {
  site: string | null;
  type: string | null;
}

/** A run in progress, which keeps its asset from being deleted. */
export interface BlockingRun {
  runId: string;
  title: string;
  technicianName: string;
  startedAt: number;
}

/** `runWriteOffs/{runId}`. It stands beside the run, so the technician's late answers are still accepted. */
export interface RunWriteOff {
  id: string;
  orgId: string;
  assetId: string;
  adminId: string;
  adminName: string;
  at: number;
}

/** What was read from a photo of a nameplate or a printed tag. */
export interface PlateReading {
  tag: string | null;
  /** Every text that could be the tag, likeliest first. */
  tagCandidates: string[];
  fields: Partial<Record<NameplateField, string>>;
}

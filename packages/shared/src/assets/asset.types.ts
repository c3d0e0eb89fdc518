export const NAMEPLATE_FIELDS = ['manufacturer', 'model', 'serial', 'power', 'voltage', 'speed'] as const;
export type NameplateField = (typeof NAMEPLATE_FIELDS)[number];
export type Nameplate = Record<NameplateField, string | null>;

/** The normal range of one sensor metric, in the unit that the sensor sends. */
export interface MetricLimit {
  metric: string;
  min: number | null;
  max: number | null;
}

/** The fields that the form and the import can set. */
export interface AssetFields {
  tag: string;
  name: string;
  /** `type` and `site` are empty strings when unknown. */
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
  /** Storage key of the GLB model. */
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

/** A run in progress, which blocks the deletion of its asset. */
export interface BlockingRun {
  runId: string;
  title: string;
  technicianName: string;
  startedAt: number;
}

/** `runWriteOffs/{runId}`. Separate from the run document, so the technician's late writes are still accepted. */
export interface RunWriteOff {
  id: string;
  orgId: string;
  assetId: string | null;
  adminId: string;
  adminName: string;
  at: number;
}

/** OCR result for a photo of a nameplate or a printed tag. */
export interface PlateReading {
  tag: string | null;
  /** Every text that could be the tag, most probable first. */
  tagCandidates: string[];
  fields: Partial<Record<NameplateField, string>>;
}

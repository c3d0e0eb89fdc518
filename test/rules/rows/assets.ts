import { MEMBERS, ORG, type RuleRow } from '../table';

export const rows: RuleRow[] = [
  {
    path: 'assets/pump',
    data: { id: 'pump', orgId: ORG, tag: 'PMP-014', name: 'Pump', createdBy: 'author' },
    validUpdate: { name: 'Renamed' },
    allow: { get: MEMBERS, list: MEMBERS },
  },
  {
    path: `assetCatalogs/${ORG}`,
    data: { orgId: ORG, total: 1, sites: [], types: [] },
    validUpdate: { total: 2 },
    allow: { get: MEMBERS },
  },
  {
    path: 'runWriteOffs/run',
    data: { id: 'run', orgId: ORG, assetId: 'pump', adminId: 'admin', at: 1 },
    validUpdate: { at: 2 },
    allow: { get: MEMBERS, list: MEMBERS },
  },
  {
    path: `assetTags/${ORG}:PMP-014`,
    data: { orgId: ORG, assetId: 'pump', tag: 'PMP-014' },
    validUpdate: { assetId: 'fan' },
    allow: {},
  },
  {
    path: 'deletedAssets/pump',
    data: { orgId: ORG, tag: 'PMP-014', deletedBy: 'admin' },
    validUpdate: { deletedBy: 'author' },
    allow: {},
  },
  {
    path: `brokerAccounts/${ORG}`,
    data: { orgId: ORG, username: 'reader', password: 'secret' },
    validUpdate: { password: 'other' },
    allow: {},
  },
];

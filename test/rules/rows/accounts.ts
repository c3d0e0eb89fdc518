import { MEMBERS, ORG, type RuleRow } from '../table';

const createServerOnlyRow = (path: string): RuleRow => ({
  path,
  data: { orgId: ORG, count: 1 },
  validUpdate: { count: 0 },
  allow: {},
});

export const rows: RuleRow[] = [
  {
    path: `organisations/${ORG}`,
    data: { name: 'Plant' },
    validUpdate: { plan: 'unlimited' },
    where: [],
    allow: { get: MEMBERS },
  },
  {
    path: 'users/owner',
    data: { id: 'owner', orgId: ORG, name: 'Owner', role: 'technician', active: true },
    validUpdate: { name: 'Renamed' },
    allow: { get: [...MEMBERS, 'removedOwner'], list: MEMBERS },
    denied: [
      { name: 'taking a role', update: { role: 'admin' } },
      { name: 'moving to another organisation', update: { orgId: 'elsewhere' } },
      { name: 'undoing a removal', actor: 'removedOwner', update: { active: true } },
    ],
  },
  {
    path: 'invitations/one',
    data: { orgId: ORG, email: 'new@plant.test', role: 'technician' },
    validUpdate: { role: 'admin' },
    allow: { get: ['admin'], list: ['admin'] },
  },
  {
    path: 'auditLog/one',
    data: { orgId: ORG, actorId: 'admin', at: 1 },
    validUpdate: { actorId: 'owner' },
    allow: { get: ['admin'], list: ['admin'] },
  },
  ...['signInCodes/one', 'rateLimits/one', 'mailLog/one', 'anythingElse/one'].map(createServerOnlyRow),
];

import type { Feature } from '../../feature.ts';
import { DAY_S, onSchedule } from '../../infra/index.ts';
import { flaggableShops } from './moderation.ts';
import { recordPayoutStatus } from './payout-account.ts';
import { personalData } from './personal-data.ts';
import { operatorPhotos } from './queries.ts';
import { addOperatorRoutes } from './routes.ts';
import { sweepInvitations } from './staff.ts';
import { addStaffRoutes } from './staff-routes.ts';
import { migrations } from './tables.ts';

export {
  findMemberRole,
  memberIds,
  type OperatorViewer,
  operatorMember,
  operatorOwner,
  operatorParams,
} from './members.ts';
export { employs, isOpen, type OperatorRow, requireBooks, requireOperator } from './queries.ts';
export { inviteStaff } from './staff.ts';

export const operators: Feature = {
  migrations,
  personalData,
  flaggables: [flaggableShops],
  photoParents: [operatorPhotos],
  listeners: ({ live }) => ({ 'payout_account.changed': (tx, change) => recordPayoutStatus(tx, live, change) }),
  workers: ({ db, clock }) => [
    onSchedule('operators.sweep-invitations', DAY_S, () => sweepInvitations(db, clock.now())),
  ],
  routes(api, services) {
    addOperatorRoutes(api, services);
    addStaffRoutes(api, services);
  },
};

import type { Feature } from '../../feature.ts';
import { flaggableShops } from './moderation.ts';
import { recordPayoutStatus } from './payout-account.ts';
import { personalData } from './personal-data.ts';
import { operatorPhotos } from './queries.ts';
import { addOperatorRoutes } from './routes.ts';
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
  routes(api, services) {
    addOperatorRoutes(api, services);
    addStaffRoutes(api, services);
  },
};

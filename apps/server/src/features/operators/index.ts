import type { Feature } from '../../feature.ts';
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
export { recordPayoutStatus } from './payout-account.ts';
export { employs, isOpen, type OperatorRow, requireOperator } from './queries.ts';
export { inviteStaff } from './staff.ts';

export const operators: Feature = {
  migrations,
  photoParents: [operatorPhotos],
  routes(api, services) {
    addOperatorRoutes(api, services);
    addStaffRoutes(api, services);
  },
};

import { idSchema } from '@scuba-social/core/common';
import { z } from 'zod';
import { defineJob } from '../../infra/index.ts';

export const settlePaymentJob = defineJob('payments.settle', z.object({ paymentId: idSchema }));
export const settleRefundJob = defineJob('payments.settle-refund', z.object({ refundId: idSchema }));

import type { ReviewTargetType } from '@scuba-social/core/reviews';
import type { paths } from '../../api/index.ts';

export interface ReviewTarget {
  targetType: ReviewTargetType;
  targetId: string;
}

export type ReviewSummary =
  paths['/api/reviews/{targetType}/{targetId}/summary']['get']['responses'][200]['content']['application/json'];
export type Review = NonNullable<ReviewSummary['mine']>;

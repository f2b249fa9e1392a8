import { type Dive, findBlockingProblem, mergeDives, type RuleContext } from '@scuba-social/core/logbook';

/** Two records as one dive. Where together they break a rule, the result waits among the drafts. */
export function mergeRecords(kept: Dive, other: Dive, rules: RuleContext): Dive {
  const merged = mergeDives(kept, other);
  return findBlockingProblem(merged, rules) ? { ...merged, draft: true } : merged;
}

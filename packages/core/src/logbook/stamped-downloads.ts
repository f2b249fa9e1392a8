import type { Dive } from './dive.ts';
import type { PlannedDive } from './import-plan.ts';
import { mergeDives } from './merge.ts';
import { findBlockingProblem, type RuleContext } from './rules.ts';

/** A dive that the boat wrote, into which nothing has been downloaded yet. */
export const awaitsDownload = (dive: Dive): boolean => dive.stamp !== null && dive.profile === null;

/** Each downloaded dive merges into the stamped dive that it overlaps, if that awaits one, or else becomes a draft. */
export function mergeIntoStamped(
  downloads: readonly Pick<PlannedDive, 'dive' | 'overlaps'>[],
  rules: RuleContext,
): { add: Dive[]; edit: { before: Dive; after: Dive }[] } {
  const add: Dive[] = [];
  const edit: { before: Dive; after: Dive }[] = [];
  for (const { dive, overlaps: before } of downloads) {
    const draft = { ...dive, draft: true };
    if (!before || !awaitsDownload(before) || edit.some((made) => made.before.id === before.id)) {
      add.push(draft);
      continue;
    }
    const merged = { ...mergeDives(before, draft), visibility: before.visibility };
    edit.push({ before, after: findBlockingProblem(merged, rules) ? { ...merged, draft: true } : merged });
  }
  return { add, edit };
}

import { narrowerVisibility, type Visibility } from '@scuba-social/core/common';
import type { PostInput } from '@scuba-social/core/posts';
import { confirm } from '../../../ui/index.ts';
import type { Logbook } from '../../logbook/index.ts';

const AUDIENCES: Record<Visibility, string> = {
  private: 'only you',
  friends: 'your friends',
  community: 'anyone who is signed in',
  public: "anyone who is signed in, and on its site's page",
};

/**
 * A dive keeps its own audience inside a post, so one that is narrower must be widened to be seen there. Gives the step
 * to take once the post is sent, or null if the diver would rather not.
 */
export async function askToWidenDive(
  logbook: Logbook,
  { diveId, visibility }: PostInput,
): Promise<(() => Promise<void>) | null> {
  const dive = diveId ? (await logbook.find(diveId))?.dive : undefined;
  if (!dive || narrowerVisibility(dive.visibility, visibility) === visibility) return async () => undefined;
  const agreed = await confirm({
    title: 'Share this dive too?',
    message: `It is visible to ${AUDIENCES[dive.visibility]}. With its notes and photos, it will be visible to ${AUDIENCES[visibility]}.`,
    confirmLabel: 'Share dive',
  });
  return agreed ? () => logbook.change([dive.id], (current) => ({ ...current, visibility })) : null;
}

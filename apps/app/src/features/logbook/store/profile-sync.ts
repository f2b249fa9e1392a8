import type { Account } from '../../../account/account.ts';
import { dataOf } from '../../../api/data-of.ts';
import { addDownloadedProfiles, listUnsentProfiles, listWantedProfileIds, markProfiles } from './profile-table.ts';

export async function uploadProfiles({ store, api }: Account): Promise<void> {
  for (;;) {
    const profiles = await listUnsentProfiles(store);
    if (profiles.length === 0) return;
    await dataOf(api.PUT('/api/dive-profiles', { body: { profiles } }));
    await store.transaction((tx) =>
      markProfiles(
        tx,
        profiles.map(({ id }) => id),
        'synced',
      ),
    );
  }
}

/** Fetches every profile that the log refers to, so that all of it reads offline. */
export async function downloadProfiles({ store, api }: Account): Promise<void> {
  for (let afterId = ''; ; ) {
    const ids = await listWantedProfileIds(store, afterId);
    if (ids.length === 0) return;
    const { profiles } = await dataOf(api.POST('/api/dive-profiles/download', { body: { ids } }));
    if (profiles.length > 0) await store.transaction((tx) => addDownloadedProfiles(tx, profiles));
    // A reply stops at a size limit, so it goes on from the last one given. Those that the server lacks wait for the next run.
    afterId = profiles.at(-1)?.id ?? ids.at(-1) ?? afterId;
  }
}

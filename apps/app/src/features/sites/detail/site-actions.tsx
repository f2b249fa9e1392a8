import { useMutation, useQueryClient } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAccountIfSignedIn } from '../../../account/index.ts';
import { api } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { Banner, confirm, errorMessage, IconButton, Menu, toast } from '../../../ui/index.ts';
import { useFlagItem } from '../../moderation/index.ts';
import { useOfferPush } from '../../notifications/index.ts';
import type { KnownSite } from '../directory/lists.ts';
import { refreshSites, useFavourite } from '../directory/my-sites.ts';
import type { SiteDetail } from './site-detail.ts';

export const isOwn = ({ status = 'listed' }: KnownSite): boolean => status !== 'listed';

export function SiteActions({ site }: { site: KnownSite }): ReactNode {
  const { id } = site;
  const navigator = useNavigator();
  const queries = useQueryClient();
  const signedIn = useAccountIfSignedIn() !== undefined;
  const { isFavourite, toggle } = useFavourite(id);
  const offerPush = useOfferPush();
  const flagItem = useFlagItem({ type: 'site', id });
  const deletion = useMutation({
    mutationFn: () => api.DELETE('/api/sites/{id}', { params: { path: { id } } }),
    onSuccess() {
      navigator.goBack();
      return refreshSites(queries);
    },
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });

  function favourite(): void {
    toggle();
    if (!isFavourite) void offerPush(`Hear at once if a danger is reported at ${site.name}.`);
  }

  async function remove(): Promise<void> {
    const question = {
      title: `Delete ${site.name}?`,
      message: 'Your dives there keep its name.',
      confirmLabel: 'Delete site',
    };
    if (await confirm({ ...question, destructive: true })) deletion.mutate();
  }

  const edit = { icon: PenLine, onPress: () => navigator.navigate('SiteEditor', { id }) };
  const items = isOwn(site)
    ? [
        { ...edit, label: 'Edit site' },
        { label: 'Delete site', icon: Trash, destructive: true, onPress: remove },
      ]
    : [{ ...edit, label: 'Suggest a correction' }, flagItem];
  return (
    <>
      <IconButton
        icon={Heart}
        label="Favourite"
        selected={isFavourite}
        color={isFavourite ? 'coral' : 'text'}
        onPress={signedIn ? favourite : () => navigator.signInFor('Site', { id })}
      />
      <Menu label="More" items={items} />
    </>
  );
}

/** Where the diver's own site or correction stands. */
export function SuggestionNotice({ site, detail }: { site: KnownSite; detail: SiteDetail | undefined }): ReactNode {
  const suggestion = detail?.mySuggestion;
  const reason = suggestion?.reason ?? '';
  if (site.status === 'private') return <Banner title="Private site" message="Only you can see it." />;
  if (site.status === 'pending')
    return <Banner title="Awaiting approval" message="Only you can see it until a moderator has approved it." />;
  if (site.status === 'rejected')
    return <Banner tone="warning" title="Not listed" message={`${reason} You can still log dives here.`.trim()} />;
  if (suggestion?.status === 'pending') return <Banner message="Your correction is waiting for a moderator." />;
  if (suggestion?.status === 'rejected')
    return <Banner tone="neutral" title="Your correction was declined" message={reason} />;
  return null;
}

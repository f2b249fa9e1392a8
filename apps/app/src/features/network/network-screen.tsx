import { idSchema } from '@scuba-social/core/common';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useNavigator, useParams, useSetParams } from '../../navigation/index.ts';
import { Button, Chip, EmptyState, IconButton, Row, Screen, space, Tabs } from '../../ui/index.ts';
import { Placements } from '../marketing/index.ts';
import { InboxButton } from '../messages/index.ts';
import { useWaitingRequestCount } from '../people/index.ts';
import { useSiteIndex } from '../sites/index.ts';
import { Feed } from './posts/feed.tsx';
import { StoryGrid } from './stories/story-grid.tsx';
import { StoryRail } from './stories/story-rail.tsx';

const TABS = [
  { value: 'feed', label: 'Feed' },
  { value: 'explore', label: 'Explore' },
  { value: 'stories', label: 'Stories' },
  { value: 'saved', label: 'Saved' },
] as const;

function SiteFilter({ siteId }: { siteId: string }): ReactNode {
  const setParams = useSetParams('Network');
  const name = useSiteIndex().data?.find(siteId)?.name ?? 'One site';
  return <Chip selected icon={MapPin} label={name} onRemove={() => setParams({ site: undefined })} />;
}

function Filters({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap style={{ columnGap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs }}>
      {children}
    </Row>
  );
}

function HomeFeed({ siteId }: { siteId: string | undefined }): ReactNode {
  const friendsOnly = useParams('Network').friends === '1';
  const setParams = useSetParams('Network');
  const navigator = useNavigator();
  const toggleFriends = (): void => setParams({ friends: friendsOnly ? undefined : '1' });
  return (
    <Feed
      filter={{ feed: friendsOnly ? 'friends' : 'home', siteId }}
      header={
        <>
          {!siteId && <StoryRail />}
          <Filters>
            <Chip icon={UserCheck} label="Friends only" selected={friendsOnly} onPress={toggleFriends} />
            {siteId && <SiteFilter siteId={siteId} />}
          </Filters>
        </>
      }
      empty={
        <EmptyState title="Nothing here yet" message="Share a dive, or find people to dive with.">
          <Button label="Find buddies" {...navigator.link('People')} />
        </EmptyState>
      }
    />
  );
}

export function NetworkScreen(): ReactNode {
  const params = useParams('Network');
  const setParams = useSetParams('Network');
  const navigator = useNavigator();
  const tab = TABS.find(({ value }) => value === params.tab)?.value ?? 'feed';
  const siteId = idSchema.safeParse(params.site).data;
  const draft = tab === 'stories' ? { kind: 'story' } : { siteId };
  return (
    <Screen
      title="Network"
      scroll={false}
      actions={
        <>
          <IconButton icon={UserPlus} label="People" count={useWaitingRequestCount()} {...navigator.link('People')} />
          <InboxButton />
        </>
      }
      floating={
        <Button
          variant="primary"
          icon={Plus}
          label={tab === 'stories' ? 'Add a story' : 'New post'}
          {...navigator.link('NewPost', draft)}
        />
      }
    >
      <Tabs label="Network" options={TABS} value={tab} onChange={(value) => setParams({ tab: value })} />
      {tab === 'feed' && <HomeFeed siteId={siteId} />}
      {tab === 'explore' && (
        <Feed
          grid
          filter={{ feed: 'explore', siteId }}
          header={
            siteId ? (
              <Filters>
                <SiteFilter siteId={siteId} />
              </Filters>
            ) : (
              <Placements query={{ surface: 'explore' }} style={{ margin: space.md }} />
            )
          }
          empty={<EmptyState title="Nothing to explore yet" message="Public posts from every diver appear here." />}
        />
      )}
      {tab === 'stories' && <StoryGrid />}
      {tab === 'saved' && (
        <Feed
          filter={{ feed: 'saved' }}
          empty={
            <EmptyState
              title="Nothing saved"
              message="Press the bookmark on a post to keep it here. Only you see this list."
            />
          }
        />
      )}
    </Screen>
  );
}

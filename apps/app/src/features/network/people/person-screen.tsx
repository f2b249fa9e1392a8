import { STYLE_LABELS } from '@scuba-social/core/accounts';
import { PEOPLE_TOPIC, type PersonProfile } from '@scuba-social/core/people';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { $api } from '../../../api/index.ts';
import { useNavigator, useParams, useSetParams } from '../../../navigation/index.ts';
import { useUnits } from '../../../session/index.ts';
import {
  Badge,
  Button,
  Column,
  counted,
  EmptyState,
  Figure,
  Menu,
  Row,
  radius,
  Screen,
  space,
  Tabs,
  Text,
  WaterBand,
} from '../../../ui/index.ts';
import { readingOf, totalTimeReading } from '../../logbook/index.ts';
import { useFlagItem } from '../../moderation/index.ts';
import { PersonAvatar } from '../../people/index.ts';
import { PersonDives } from '../dives/person-dives.tsx';
import { GuardedScreen } from '../guarded-screen.tsx';
import { Feed } from '../posts/feed.tsx';
import { aboutPerson } from './people-list.tsx';
import { RelationControls } from './relation-controls.tsx';
import { useFriendActions } from './use-friend-actions.ts';

const TABS = [
  { value: 'posts', label: 'Posts' },
  { value: 'dives', label: 'Dives' },
] as const;

function ProfileCard({ profile }: { profile: PersonProfile }): ReactNode {
  const { displayName, relation, friendCount, mutualFriendCount, statistics } = profile;
  const units = useUnits();
  const { link } = useNavigator();
  const isSelf = relation === 'self';
  const mutual = !isSelf && mutualFriendCount > 0 && `${mutualFriendCount.toLocaleString()} mutual`;
  return (
    <WaterBand style={{ gap: space.lg, marginHorizontal: space.md, padding: space.lg, borderRadius: radius.card }}>
      <Row gap="lg">
        <PersonAvatar person={profile} size={72} />
        <Column grow>
          <Text variant="display" heading={2}>
            {displayName}
          </Text>
          <Text variant="small">{aboutPerson(profile)}</Text>
          <Text variant="small" color="muted">
            {[counted(friendCount, 'friend'), mutual].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      {profile.style.length > 0 && (
        <Row gap="xs" wrap>
          {profile.style.map((style) => (
            <Badge key={style} label={STYLE_LABELS[style]} />
          ))}
        </Row>
      )}
      <Row gap="xl" wrap>
        <Figure label={isSelf ? 'Dives' : 'Shared dives'} value={statistics.diveCount} />
        <Figure label="Bottom time" {...totalTimeReading(statistics.bottomTimeMin)} />
        <Figure label="Deepest" {...readingOf('depth', statistics.deepestM, units)} />
      </Row>
      {!isSelf && (
        <Row gap="sm" wrap>
          <Column>
            <RelationControls primary person={profile} />
          </Column>
          {relation === 'friend' && (
            <Button
              compact
              variant="primary"
              icon={MessageCircle}
              label="Message"
              {...link('MessageTo', { type: 'friend', id: profile.id })}
            />
          )}
        </Row>
      )}
    </WaterBand>
  );
}

function PersonPage({ profile }: { profile: PersonProfile }): ReactNode {
  const { id, relation } = profile;
  const tab = useParams('Person').tab === 'dives' ? 'dives' : 'posts';
  const setParams = useSetParams('Person');
  const { unfriendItem, blockItem } = useFriendActions(profile);
  const flagItem = useFlagItem({ type: 'profile', id });
  const menu = [...(relation === 'friend' ? [unfriendItem] : []), flagItem, blockItem];
  const header = (
    <Column gap="sm" style={tab === 'posts' && { paddingBottom: space.md }}>
      <ProfileCard profile={profile} />
      <Tabs label="Profile" options={TABS} value={tab} onChange={(value) => setParams({ tab: value })} />
    </Column>
  );
  return (
    <Screen title="Diver" scroll={false} actions={relation !== 'self' && <Menu label="Profile actions" items={menu} />}>
      {tab === 'dives' ? (
        <PersonDives id={id} header={header} />
      ) : (
        <Feed
          filter={{ feed: 'home', authorId: id }}
          header={header}
          empty={<EmptyState title="No posts to show" message="Only posts that are shared with you appear here." />}
        />
      )}
    </Screen>
  );
}

export function PersonScreen(): ReactNode {
  const { id } = useParams('Person');
  const options = { meta: { live: [PEOPLE_TOPIC] }, staleTime: 0 };
  return (
    <GuardedScreen
      query={$api.useQuery('get', '/api/people/{id}', { params: { path: { id } } }, options)}
      noun="Profile"
    >
      {(profile) => <PersonPage profile={profile} />}
    </GuardedScreen>
  );
}

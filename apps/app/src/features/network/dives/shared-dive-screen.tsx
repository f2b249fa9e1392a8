import { makeDive } from '@scuba-social/core/logbook';
import type { SharedDive } from '@scuba-social/core/shared-dives';
import type { ReactNode } from 'react';
import { $api } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import { Button, Column, QueryView, Screen, Section, Skeleton } from '../../../ui/index.ts';
import {
  DepthProfile,
  DiveFacts,
  DiveFigures,
  DiveStory,
  PROFILE_HEIGHT,
  siteLabel,
  startLabel,
} from '../../logbook/index.ts';
import { FlagButton } from '../../moderation/index.ts';
import { PersonRow } from '../../people/index.ts';
import { GuardedScreen } from '../guarded-screen.tsx';
import { TagActions } from './tag-actions.tsx';
import { diveMeta } from './topics.ts';

function Profile({ id }: { id: string }): ReactNode {
  const query = $api.useQuery('get', '/api/dives/{id}/samples', { params: { path: { id } } });
  return (
    <QueryView query={query} skeleton={<Skeleton height={PROFILE_HEIGHT} />}>
      {({ samples }) => samples.length > 0 && <DepthProfile samples={samples} />}
    </QueryView>
  );
}

function SharedDivePage({ shared }: { shared: SharedDive }): ReactNode {
  const { id, owner, buddies, siteId } = shared;
  const navigator = useNavigator();
  const myId = useMe().id;
  const dive = makeDive({
    ...shared,
    buddies: [],
    photos: shared.photoIds.map((photoId, order) => ({ id: photoId, order })),
  });
  const hero = (
    <>
      <DiveFigures dive={dive} />
      {dive.profile && <Profile id={id} />}
    </>
  );
  return (
    <Screen
      title={siteLabel(dive)}
      subtitle={startLabel(dive)}
      hero={hero}
      actions={owner.id !== myId && <FlagButton type="dive" id={id} />}
    >
      <Column gap="md">
        <PersonRow person={owner} detail="Logged this dive">
          {owner.id === myId && <Button compact label="Open in my log" {...navigator.link('Dive', { id })} />}
          {owner.id !== myId && siteId && (
            <Button compact label="View site" {...navigator.link('Site', { id: siteId })} />
          )}
        </PersonRow>
        {shared.buddyIds.includes(myId) && <TagActions diveId={id} mayCopy copyId={shared.copyId} />}
      </Column>
      <DiveFacts dive={dive} />
      <DiveStory dive={dive} ownerId={owner.id} />
      {buddies.length > 0 && (
        <Section title="Buddies">
          {buddies.map((buddy) => (
            <PersonRow key={buddy.id} person={buddy} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

/** A dive as others see it. */
export function SharedDiveScreen(): ReactNode {
  const { id } = useParams('SharedDive');
  const query = $api.useQuery('get', '/api/dives/{id}', { params: { path: { id } } }, { meta: diveMeta, staleTime: 0 });
  return (
    <GuardedScreen query={query} noun="Dive">
      {(shared) => <SharedDivePage shared={shared} />}
    </GuardedScreen>
  );
}

import { LIMITS } from '@scuba-social/core/common';
import { PEOPLE_TOPIC, type PersonSummary } from '@scuba-social/core/people';
import { keepPreviousData } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { $api } from '../../../api/index.ts';
import { useNavigator, useParams, useSetParams } from '../../../navigation/index.ts';
import {
  Button,
  EmptyState,
  ListGroup,
  Menu,
  QueryView,
  Screen,
  SearchField,
  Section,
  space,
  Tabs,
} from '../../../ui/index.ts';
import { useFriendRequests, useFriends, useWaitingRequestCount } from '../../people/index.ts';
import { Buddies } from './buddies.tsx';
import { PeopleList, PersonItem } from './people-list.tsx';

function SearchResults({ q }: { q: string }): ReactNode {
  const options = { placeholderData: keepPreviousData, meta: { live: [PEOPLE_TOPIC] } };
  const query = $api.useQuery('get', '/api/people', { params: { query: { q } } }, options);
  const empty = (
    <EmptyState icon={SearchX} title="Nobody found" message="Check the spelling, or try the start of the name." />
  );
  return <QueryView query={query}>{({ items }) => <PeopleList people={items} empty={empty} />}</QueryView>;
}

function RequestGroup({ title, people }: { title: string; people: readonly PersonSummary[] }): ReactNode {
  if (people.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {people.map((person) => (
          <PersonItem key={person.id} person={person} />
        ))}
      </ListGroup>
    </Section>
  );
}

function Requests(): ReactNode {
  return (
    <QueryView query={useFriendRequests()}>
      {({ received, sent }) =>
        received.length + sent.length === 0 ? (
          <EmptyState icon={Inbox} title="No requests" message="Requests that you send and receive wait here." />
        ) : (
          <ScrollView contentContainerStyle={{ gap: space.xl, padding: space.lg }}>
            <RequestGroup title="Received" people={received} />
            <RequestGroup title="Sent" people={sent} />
          </ScrollView>
        )
      }
    </QueryView>
  );
}

function Friends(): ReactNode {
  const setParams = useSetParams('People');
  const empty = (
    <EmptyState title="No friends yet" message="Search by name, or see who would make a good buddy.">
      <Button label="Find buddies" onPress={() => setParams({ tab: 'buddies' })} />
    </EmptyState>
  );
  return <QueryView query={useFriends()}>{(friends) => <PeopleList people={friends} empty={empty} />}</QueryView>;
}

export function PeopleScreen(): ReactNode {
  const params = useParams('People');
  const setParams = useSetParams('People');
  const { navigate } = useNavigator();
  const [typed, setTyped] = useState('');
  const q = useDeferredValue(typed).trim();
  const buddies = { value: 'buddies', label: 'Buddies', View: Buddies };
  const tabs = [
    buddies,
    { value: 'requests', label: 'Requests', View: Requests, count: useWaitingRequestCount() },
    { value: 'friends', label: 'Friends', View: Friends },
  ];
  const tab = tabs.find(({ value }) => value === params.tab) ?? buddies;
  const more = [
    { label: 'Tagged dives', icon: Tag, onPress: () => navigate('TaggedDives') },
    { label: 'Blocked people', icon: Ban, onPress: () => navigate('BlockedPeople') },
  ];
  return (
    <Screen title="People" scroll={false} actions={<Menu label="More" items={more} />}>
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <SearchField label="Search people" value={typed} onChange={setTyped} maxLength={LIMITS.nameLength} />
      </View>
      {q === '' ? (
        <>
          <Tabs label="People" options={tabs} value={tab.value} onChange={(value) => setParams({ tab: value })} />
          <tab.View />
        </>
      ) : (
        <SearchResults q={q} />
      )}
    </Screen>
  );
}

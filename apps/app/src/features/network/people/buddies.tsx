import { PROFILE_TOPIC } from '@scuba-social/core/accounts';
import { PEOPLE_TOPIC } from '@scuba-social/core/people';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { $api } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import { Banner, Column, EmptyState, QueryView, Row, space, useIsWide } from '../../../ui/index.ts';
import { BuddyCard } from './buddy-card.tsx';

export function Buddies(): ReactNode {
  const navigator = useNavigator();
  const width = useIsWide() ? '50%' : '100%';
  const { lat, style } = useMe();
  const query = $api.useQuery('get', '/api/buddy-suggestions', {}, { meta: { live: [PEOPLE_TOPIC, PROFILE_TOPIC] } });
  return (
    <ScrollView contentContainerStyle={{ padding: space.sm, flexGrow: 1 }}>
      {(lat === null || style.length === 0) && (
        <Column padding="sm">
          <Banner
            message="Add your home town and diving style for better matches."
            action={{ label: 'Edit profile', onPress: () => navigator.navigate('EditProfile') }}
          />
        </Column>
      )}
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              title="No suggestions yet"
              message="New divers appear here as they join. You can also search by name."
            />
          ) : (
            <Row wrap align="stretch">
              {items.map((suggestion) => (
                <View key={suggestion.person.id} style={{ width, padding: space.sm }}>
                  <BuddyCard suggestion={suggestion} />
                </View>
              ))}
            </Row>
          )
        }
      </QueryView>
    </ScrollView>
  );
}

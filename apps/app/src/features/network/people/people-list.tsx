import { EXPERIENCE_LABELS } from '@scuba-social/core/accounts';
import type { PersonSummary } from '@scuba-social/core/people';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, LongList, space } from '../../../ui/index.ts';
import { PersonRow } from '../../people/index.ts';
import { RelationControls } from './relation-controls.tsx';

export function aboutPerson({ experienceLevel, region }: PersonSummary): string {
  return [EXPERIENCE_LABELS[experienceLevel], region].filter(Boolean).join(' · ');
}

export function PersonItem({ person }: { person: PersonSummary }): ReactNode {
  return (
    <View style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
      <PersonRow person={person} detail={aboutPerson(person)} avatarSize={44}>
        <View>
          <RelationControls key={person.id} person={person} />
        </View>
      </PersonRow>
    </View>
  );
}

export function PeopleList({ people, empty }: { people: readonly PersonSummary[]; empty: ReactElement }): ReactNode {
  return (
    <LongList
      data={people}
      keyExtractor={(person) => person.id}
      renderItem={({ item }) => <PersonItem person={item} />}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={empty}
    />
  );
}

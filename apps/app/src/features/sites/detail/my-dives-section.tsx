import { isLogged } from '@scuba-social/core/logbook';
import type { Site } from '@scuba-social/core/sites';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, counted, ListGroup, Section, Text } from '../../../ui/index.ts';
import { DiveRow, useAllDives } from '../../logbook/index.ts';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_STEP = 20;

export function MyDivesSection({ site }: { site: Site }): ReactNode {
  const navigator = useNavigator();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const dives = useAllDives()
    .data?.filter((dive) => dive.siteId === site.id && isLogged(dive))
    .reverse();
  const log = (
    <Button
      label="Log a dive here"
      icon={Plus}
      variant="ghost"
      compact
      {...navigator.link('NewDive', { siteId: site.id, siteName: site.name })}
    />
  );
  return (
    <Section title="My dives here" action={log}>
      {dives?.length === 0 && <Text color="muted">None yet.</Text>}
      {dives && dives.length > 0 && (
        <ListGroup>
          {dives.slice(0, shown).map((dive) => (
            <DiveRow key={dive.id} dive={dive} {...navigator.link('Dive', { id: dive.id })} />
          ))}
        </ListGroup>
      )}
      {dives && dives.length > shown && (
        <Button label={`More of ${counted(dives.length, 'dive')}`} onPress={() => setShown(shown + SHOWN_PER_STEP)} />
      )}
    </Section>
  );
}

import { BUNDLED_CREDITS, type Credit } from '@scuba-social/core/sites';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { serverUrl } from '../../api/index.ts';
import { Icon, ListGroup, ListRow, Screen, Section, Text } from '../../ui/index.ts';
import { useDirectoryInfo } from './directory/lists.ts';

const LICENCES: Credit[] = [
  { text: 'Open Database License 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
  { text: 'Creative Commons Attribution 4.0 (CC BY 4.0)', url: 'https://creativecommons.org/licenses/by/4.0/' },
  { text: 'Download the site directory, under the Open Database License', url: `${serverUrl}/api/directory/sites` },
];

function CreditRows({ credits }: { credits: readonly Credit[] }): ReactNode {
  return (
    <ListGroup>
      {credits.map(({ text, url }) => (
        <ListRow
          key={text}
          title={text}
          {...(url && {
            href: url,
            onPress: () => void Linking.openURL(url),
            trailing: <Icon icon={ExternalLink} color="muted" />,
          })}
        />
      ))}
    </ListGroup>
  );
}

export function DataSourcesScreen(): ReactNode {
  const loaded = useDirectoryInfo().data?.credits ?? [];
  const credits = new Map([...BUNDLED_CREDITS, ...loaded].map((credit) => [credit.text, credit]));
  return (
    <Screen title="Data sources">
      <Section title="Our starter guide">
        <Text>
          The descriptions, depths, difficulty, safety notes and typical species of the sites that come with the app are
          model-labelled: a language model wrote them, and no diver has checked them. They are no substitute for a local
          briefing, and a listing is not permission to dive.
        </Text>
      </Section>
      <Section title="With thanks to">
        <CreditRows credits={[...credits.values()]} />
      </Section>
      <Section title="Licences">
        <CreditRows credits={LICENCES} />
      </Section>
    </Screen>
  );
}

import { type Site, type SiteChanges, sitePlace } from '@scuba-social/core/sites';
import { formatQuantity, type Units } from '@scuba-social/core/units';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { api, dataOf, type paths } from '../../../api/index.ts';
import { useUnits } from '../../../session/index.ts';
import { Button, Card, Column, formatAge, Row, Text } from '../../../ui/index.ts';
import { DecisionButton, QueueList, useDecision } from '../../moderation/index.ts';

type Suggestion =
  paths['/api/site-suggestions']['get']['responses'][200]['content']['application/json']['items'][number];
type Field = keyof SiteChanges;

const FIELD_LABELS: Record<Field, string> = {
  name: 'Name',
  lat: 'Latitude',
  lng: 'Longitude',
  country: 'Country',
  region: 'Region',
  minDepthM: 'Shallowest',
  maxDepthM: 'Deepest',
  difficulty: 'Difficulty',
  entry: 'Entry',
  kinds: 'Kind',
  description: 'Description',
  safetyNotes: 'Safety notes',
  species: 'Marine life',
};

function describe(field: Field, value: Site[Field] | undefined, units: Units): string {
  if (typeof value === 'number')
    return field.endsWith('DepthM') ? formatQuantity('depth', value, units) : value.toFixed(5);
  return Array.isArray(value) ? value.join(', ') : (value ?? '');
}

/** All that a new site says, or each detail that a correction changes beside what it says now. */
function Details({ site, changes }: Pick<Suggestion, 'site' | 'changes'>): ReactNode {
  const units = useUnits();
  return (Object.keys(FIELD_LABELS) as Field[]).map((field) => {
    const current = describe(field, site[field], units);
    if (changes ? !(field in changes) : current === '' || field === 'name') return null;
    return (
      <Row key={field} gap="md" align="flex-start">
        <Text variant="small" color="muted" style={{ width: '30%' }}>
          {FIELD_LABELS[field]}
        </Text>
        <Column grow>
          <Text variant="small" selectable>
            {changes ? describe(field, changes[field], units) || 'Not given' : current}
          </Text>
          {changes && <Text variant="caption" color="muted">{`Now: ${current || 'not given'}`}</Text>}
        </Column>
      </Row>
    );
  });
}

function SuggestionItem({ id, site, changes, note, authorName, createdAt }: Suggestion): ReactNode {
  const params = { path: { id } };
  const approval = useDecision(() => api.POST('/api/site-suggestions/{id}/approve', { params }), 'Approved');
  return (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="overline" color="teal">
          {changes ? 'Correction' : 'New site'}
        </Text>
        <Text variant="caption" color="muted">
          {authorName} · {formatAge(createdAt)}
        </Text>
      </Row>
      <Card gap="sm" padding="md">
        <Column>
          <Text variant="strong">{site.name}</Text>
          {changes && (
            <Text variant="caption" color="muted">
              {sitePlace(site)}
            </Text>
          )}
        </Column>
        <Details site={site} changes={changes} />
      </Card>
      {note !== '' && <Text variant="small" color="muted">{`“${note}”`}</Text>}
      <Row gap="sm">
        <Button compact label="Approve" icon={Check} loading={approval.isPending} onPress={() => approval.mutate()} />
        <DecisionButton
          label="Decline"
          variant="dangerGhost"
          decision={{
            title: changes ? 'Decline this correction?' : `Decline ${site.name}?`,
            effect: changes ? 'The site stays as it is.' : 'It stays private to the diver who added it.',
            confirmLabel: 'Decline',
            destructive: true,
            done: 'Declined',
            send: (body) => api.POST('/api/site-suggestions/{id}/reject', { params, body }),
          }}
        />
      </Row>
    </>
  );
}

/** The new sites and corrections that wait for a moderator. */
export function SiteQueue(): ReactNode {
  return (
    <QueueList
      name="sites"
      fetchPage={(query) => dataOf(api.GET('/api/site-suggestions', { params: { query } }))}
      renderItem={(suggestion) => <SuggestionItem {...suggestion} />}
      emptyTitle="No sites are waiting"
    />
  );
}

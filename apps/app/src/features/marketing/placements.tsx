import { PLACEMENT_LABELS, type Placement, type PlacementQuery } from '@scuba-social/core/marketing';
import { useMutation, useQuery } from '@tanstack/react-query';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAccountIfSignedIn } from '../../account/index.ts';
import { api, dataOf } from '../../api/index.ts';
import { useNavigator } from '../../navigation/index.ts';
import { Badge, Card, Column, Row, Text } from '../../ui/index.ts';
import { describePrice, OfferingCover } from '../offerings/index.ts';

const CARD_BASIS = 300;

interface PlacementCardProps extends Omit<Placement, 'campaignId'> {
  /** Without it, the card is a preview. */
  link?: { onPress: () => void; href?: string };
}

export function PlacementCard({ kind, offering, link }: PlacementCardProps): ReactNode {
  return (
    <Card padding="none" style={link && { flexGrow: 1, flexBasis: CARD_BASIS }} {...link}>
      <Row align="stretch" style={{ flexGrow: 1 }}>
        <OfferingCover offering={offering} size="small" style={{ width: 104, minHeight: 104 }} />
        <Column grow gap="xs" padding="md" justify="center">
          <Row gap="sm" wrap justify="space-between">
            <Badge label={PLACEMENT_LABELS[kind]} icon={Megaphone} tone="warning" />
            <Text variant="label" tabular>
              {describePrice(offering)}
            </Text>
          </Row>
          <Text variant="strong" numberOfLines={2}>
            {offering.title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>{`${offering.operatorName} · ${offering.place}`}</Text>
        </Column>
      </Row>
    </Card>
  );
}

/** A report that fails is not sent again: the diver loses nothing, and the shop is not charged. */
function ShownPlacement({ campaignId, from, ...card }: Placement & { from: string | undefined }): ReactNode {
  const isCounted = useAccountIfSignedIn() !== undefined;
  const { href, onPress } = useNavigator().link('Offering', { id: card.offering.id, from });
  const { mutate: report } = useMutation({
    mutationFn: (action: 'view' | 'click') =>
      api.POST(`/api/placements/{campaignId}/${action}`, { params: { path: { campaignId } } }),
  });
  useEffect(() => {
    if (isCounted) report('view');
  }, [isCounted, report]);

  function open(): void {
    if (isCounted) report('click');
    onPress();
  }
  return <PlacementCard {...card} link={{ href, onPress: open }} />;
}

/** The paid placements above a list. The list never waits for them, and they take no room if they fail to load. */
export function Placements({ query, style }: { query: PlacementQuery; style?: StyleProp<ViewStyle> }): ReactNode {
  const { data: placements = [] } = useQuery({
    queryKey: ['placements', query],
    queryFn: ({ signal }) => dataOf(api.GET('/api/placements', { params: { query }, signal })),
    // They are drawn at random, and must not change under a finger.
    refetchOnWindowFocus: false,
  });
  if (placements.length === 0) return null;
  return (
    <Row gap="md" wrap align="stretch" style={style}>
      {placements.map((placement) => (
        <ShownPlacement key={placement.campaignId} {...placement} from={query.from} />
      ))}
    </Row>
  );
}

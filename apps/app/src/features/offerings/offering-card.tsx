import type { PhotoSize } from '@scuba-social/core/media';
import { OFFERING_KIND_LABELS, type Offering } from '@scuba-social/core/offerings';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Photo } from '../../account/index.ts';
import { useNavigator } from '../../navigation/index.ts';
import { Card, Column, formatInstant, Icon, Row, Seascape, Text } from '../../ui/index.ts';
import { formatRating } from '../reviews/index.ts';
import { describePrice } from './wording.ts';

interface OfferingCoverProps {
  offering: Pick<Offering, 'id' | 'photoOwnerId' | 'photoIds'>;
  size?: PhotoSize;
  /** Must give it a size. */
  style: StyleProp<ViewStyle>;
}

export function OfferingCover({ offering, size, style }: OfferingCoverProps): ReactNode {
  const [photoId] = offering.photoIds;
  if (!photoId || !offering.photoOwnerId) return <Seascape seed={offering.id} style={style} />;
  return <Photo ownerId={offering.photoOwnerId} id={photoId} size={size} style={style} />;
}

export function KindAndRating({ offering: { kind, ratingAvg, reviewCount } }: { offering: Offering }): ReactNode {
  return (
    <Row gap="sm" justify="space-between">
      <Text variant="overline" color="teal">
        {OFFERING_KIND_LABELS[kind]}
      </Text>
      {ratingAvg !== null && (
        <Row gap="xs">
          <Icon icon={Star} size={16} color="warning" filled label="Rating" />
          <Text variant="small" tabular>{`${formatRating(ratingAvg)} (${reviewCount})`}</Text>
        </Row>
      )}
    </Row>
  );
}

interface OfferingCardProps {
  offering: Offering;
  /** The day from which the diver is looking. */
  from?: string | undefined;
  style?: StyleProp<ViewStyle>;
}

export function OfferingCard({ offering, from, style }: OfferingCardProps): ReactNode {
  const { id, title, operatorName, place, nextStartAt, timeZone } = offering;
  return (
    <Card padding="none" style={style} {...useNavigator().link('Offering', { id, from })}>
      <OfferingCover offering={offering} style={{ height: 150 }} />
      <Column grow gap="xs" padding="md">
        <KindAndRating offering={offering} />
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>{`${operatorName} · ${place}`}</Text>
        <Row gap="sm" wrap justify="space-between" align="baseline" style={{ marginTop: 'auto' }}>
          <Text variant="title" tabular>
            {describePrice(offering)}
          </Text>
          {nextStartAt && (
            <Text variant="small" color="muted">{`Next: ${formatInstant(nextStartAt, 'weekdayDate', timeZone)}`}</Text>
          )}
        </Row>
      </Column>
    </Card>
  );
}

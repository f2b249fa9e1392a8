import { dayIn, type Offering, type Slot } from '@scuba-social/core/offerings';
import { useQueryClient } from '@tanstack/react-query';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useNavigator, useParams, useSetParams } from '../../navigation/index.ts';
import {
  Banner,
  Button,
  Card,
  Column,
  Icon,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  radius,
  Screen,
  Seascape,
  Section,
  SkeletonRows,
  Text,
  useIsWide,
} from '../../ui/index.ts';
import { FlagButton } from '../moderation/index.ts';
import { PhotoGallery } from '../photos/index.ts';
import { ReviewsSection } from '../reviews/index.ts';
import { KindAndRating } from './offering-card.tsx';
import { OfferingTerms } from './offering-terms.tsx';
import { PageFallback } from './page-fallback.tsx';
import { useOffering, useUpcomingSlots } from './queries.ts';
import { SlotRow } from './slot-row.tsx';
import { SlotsByMonth } from './slots-by-month.tsx';
import { describePrice, describeSlot } from './wording.ts';

interface Choice {
  offering: Offering;
  slot: Slot | undefined;
}

const CLOSED_NOTICES = {
  draft: 'This is a draft. Only your team can see it.',
  archived: 'The shop no longer offers this.',
};

/** A date that fills up after it was picked is not swapped for another behind the diver's back. */
function chosenSlot(
  slots: readonly Slot[],
  { slotId, from = '' }: { slotId?: string; from?: string },
): Slot | undefined {
  const open = slots.filter(({ seatsLeft }) => seatsLeft > 0);
  if (slotId) return open.find(({ id }) => id === slotId);
  return open.find(({ startAt, timeZone }) => dayIn(new Date(startAt), timeZone) >= from);
}

function Dates({ offering, slot: chosen }: Choice): ReactNode {
  const setParams = useSetParams('Offering');
  const renderSlot = (slot: Slot): ReactNode => {
    const checked = slot.id === chosen?.id;
    return (
      <SlotRow
        slot={slot}
        audience="diver"
        role="radio"
        aria-checked={checked}
        selected={checked}
        disabled={slot.seatsLeft === 0}
        leading={<Icon icon={checked ? CircleCheck : Circle} color={checked ? 'teal' : 'outline'} />}
        onPress={() => setParams({ slotId: slot.id })}
      />
    );
  };
  return (
    <Section title="Dates">
      <QueryView query={useUpcomingSlots(offering.id)} skeleton={<SkeletonRows count={3} />}>
        {(slots) =>
          slots.length === 0 ? (
            <Text color="muted">No dates are planned. Ask the shop about the next ones.</Text>
          ) : (
            <>
              <SlotsByMonth slots={slots} openOn={chosen} role="radiogroup" renderSlot={renderSlot} />
              <Text variant="caption" color="muted">{`Times are local to ${offering.place}.`}</Text>
            </>
          )
        }
      </QueryView>
    </Section>
  );
}

function BookingBar({ offering, slot }: Choice): ReactNode {
  const { navigate } = useNavigator();
  return (
    <Row gap="lg">
      <Column grow>
        <Text variant="title" tabular>
          {describePrice(offering)}
          {offering.priceMinor > 0 && (
            <Text variant="small" color="muted">
              {' per person'}
            </Text>
          )}
        </Text>
        <Text variant="small" color="muted">
          {slot ? describeSlot(slot).days : 'No date chosen'}
        </Text>
      </Column>
      <Button
        label="Book"
        variant="primary"
        disabled={!slot}
        style={{ minWidth: 132 }}
        onPress={() => slot && navigate('Book', { offeringId: offering.id, slotId: slot.id })}
      />
    </Row>
  );
}

function Introduction({ offering }: { offering: Offering }): ReactNode {
  const { id, status, description, photoOwnerId, photoIds } = offering;
  return (
    <Column gap="md">
      {status !== 'published' && <Banner tone="warning" message={CLOSED_NOTICES[status]} />}
      {photoOwnerId && photoIds.length > 0 ? (
        <PhotoGallery ownerId={photoOwnerId} ids={photoIds} />
      ) : (
        <Seascape seed={id} style={{ height: 180, borderRadius: radius.card }} />
      )}
      <KindAndRating offering={offering} />
      {description !== '' && <Text>{description}</Text>}
    </Column>
  );
}

function Particulars({ offering }: { offering: Offering }): ReactNode {
  const { id, operatorId, operatorName, place, site } = offering;
  const { link, signInFor } = useNavigator();
  const queries = useQueryClient();
  return (
    <>
      <OfferingTerms offering={offering} />
      <Section title="Who and where">
        <ListGroup>
          <ListRow icon={Store} title={operatorName} subtitle={place} {...link('Shop', { id: operatorId })} />
          {offering.status === 'published' && (
            <ListRow icon={MessageCircle} title="Message operator" {...link('MessageTo', { type: 'offering', id })} />
          )}
          {site && <ListRow icon={MapPin} title={site.name} subtitle={site.place} {...link('Site', { id: site.id })} />}
        </ListGroup>
      </Section>
      <ReviewsSection
        target={{ targetType: 'offering', targetId: id }}
        onChanged={() => queries.invalidateQueries({ queryKey: ['offering', id] })}
        onSignIn={() => signInFor('Offering', { id })}
      />
    </>
  );
}

function OfferingPage({ offering }: { offering: Offering }): ReactNode {
  const wide = useIsWide();
  const slot = chosenSlot(useUpcomingSlots(offering.id).data ?? [], useParams('Offering'));
  const dates = offering.status !== 'archived' && <Dates offering={offering} slot={slot} />;
  const bar = offering.status === 'published' && <BookingBar offering={offering} slot={slot} />;
  return (
    <Screen
      title={offering.title}
      subtitle={offering.place}
      width="wide"
      footer={!wide && bar}
      actions={offering.status !== 'draft' && <FlagButton type="offering" id={offering.id} />}
    >
      <Row gap="xxl" align="flex-start">
        <Column grow gap="xl">
          <Introduction offering={offering} />
          {!wide && dates}
          <Particulars offering={offering} />
        </Column>
        {wide && (
          <Column gap="lg" style={{ width: '40%' }}>
            {bar && <Card>{bar}</Card>}
            {dates}
          </Column>
        )}
      </Row>
    </Screen>
  );
}

export function OfferingScreen(): ReactNode {
  const query = useOffering(useParams('Offering').id);
  return query.data ? <OfferingPage offering={query.data} /> : <PageFallback title="Offering" query={query} />;
}

import {
  type BookingTerms,
  certStatus,
  describeRentalSizes,
  type Joiner,
  RENTAL_GEAR,
  RENTAL_GEAR_LABELS,
  RENTAL_SIZES,
  type RentalSizes,
  type SeatDefaults,
} from '@scuba-social/core/bookings';
import { tierLabel } from '@scuba-social/core/certifications';
import { formatMoney } from '@scuba-social/core/money';
import IdCard from 'lucide-react-native/icons/id-card';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, CheckboxRow, Column, Disclosure, Row, Select, Text, TextField } from '../../../ui/index.ts';

const NONE = 'none';
const SIZE_OPTIONS = [{ value: NONE, label: 'None' }, ...RENTAL_SIZES.map((size) => ({ value: size, label: size }))];

export function ownSeat(name: string, { cards, rentalSizes }: SeatDefaults): Joiner {
  return { name, certId: cards[0]?.id ?? null, rentalSizes, extraIds: [] };
}

interface SeatFieldsProps<Seat extends Joiner> {
  value: Seat;
  onChange: (value: Seat) => void;
  terms: Pick<BookingTerms, 'currency' | 'minCertLevel' | 'extras'>;
  /** The diver's own cards, given only for their own seat. */
  cards?: SeatDefaults['cards'] | undefined;
  /** A sheet would cover any screen that opened from it. */
  inSheet?: boolean;
  /** Null hides the name, for a seat that already has one. */
  nameLabel?: string | null;
  nameError?: string | undefined;
}

function CardField<Seat extends Joiner>({ value, onChange, terms, cards, inSheet }: SeatFieldsProps<Seat>): ReactNode {
  const { link } = useNavigator();
  const tier = cards?.find((card) => card.id === value.certId)?.tier ?? null;
  const isShort = certStatus(terms.minCertLevel, tier, false) === 'needs_confirmation';
  const needed = `${tierLabel(terms.minCertLevel ?? 0)} or higher is needed.`;
  if (!cards?.length) {
    const note = cards
      ? 'Your wallet has no card, so the shop will confirm your certification before check-in.'
      : 'They can link their own card with the group code, or show it to the shop.';
    return (
      isShort && (
        <Column gap="sm" align="flex-start">
          <Text variant="small" color="muted">
            {needed} {note}
          </Text>
          {cards && !inSheet && <Button label="Add a card" icon={IdCard} compact {...link('CertificationEditor')} />}
        </Column>
      )
    );
  }
  const options = cards.map(({ id, agency, level }) => ({ value: id, label: `${agency} ${level}` }));
  return (
    <Select
      label="Certification"
      hint={isShort ? `${needed} You can book, and the shop confirms it before check-in.` : undefined}
      options={[...options, { value: NONE, label: 'No card' }]}
      value={value.certId ?? NONE}
      onChange={(id) => onChange({ ...value, certId: id === NONE ? null : id })}
    />
  );
}

function SizeFields({ value, onChange }: { value: RentalSizes; onChange: (sizes: RentalSizes) => void }): ReactNode {
  return (
    <Disclosure title="Rental sizes" icon={Shirt} summary={describeRentalSizes(value) || 'Own gear'}>
      <Row gap="sm" align="flex-start">
        {RENTAL_GEAR.map((gear) => (
          <Select
            key={gear}
            grow
            label={RENTAL_GEAR_LABELS[gear]}
            options={SIZE_OPTIONS}
            value={value[gear] ?? NONE}
            onChange={(size) => {
              const { [gear]: _old, ...others } = value;
              onChange(size === NONE ? others : { ...others, [gear]: size });
            }}
          />
        ))}
      </Row>
    </Disclosure>
  );
}

/** One person's name, card, sizes and extras. */
export function SeatFields<Seat extends Joiner>(props: SeatFieldsProps<Seat>): ReactNode {
  const { value, onChange, terms, nameLabel = 'Full name', nameError } = props;
  return (
    <Column gap="md">
      {nameLabel && (
        <TextField
          label={nameLabel}
          autoCapitalize="words"
          value={value.name}
          error={nameError}
          onChange={(name) => onChange({ ...value, name })}
        />
      )}
      <CardField {...props} />
      <SizeFields value={value.rentalSizes} onChange={(rentalSizes) => onChange({ ...value, rentalSizes })} />
      {terms.extras.length > 0 && (
        <Column>
          {terms.extras.map(({ id, name, priceMinor }) => (
            <CheckboxRow
              key={id}
              label={`${name}, ${formatMoney(priceMinor, terms.currency)}`}
              value={value.extraIds.includes(id)}
              onChange={(isTaken) =>
                onChange({
                  ...value,
                  extraIds: isTaken ? [...value.extraIds, id] : value.extraIds.filter((one) => one !== id),
                })
              }
            />
          ))}
        </Column>
      )}
    </Column>
  );
}

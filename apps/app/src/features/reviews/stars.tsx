import { MAX_RATING } from '@scuba-social/core/reviews';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Field, type FieldProps, Icon, Row, TARGET_SIZE, Touchable } from '../../ui/index.ts';

export const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export const formatRating = (rating: number): string =>
  rating.toLocaleString(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

export function Stars({ rating }: { rating: number }): ReactNode {
  const whole = Math.round(rating);
  return (
    <Row accessible role="img" aria-label={`${whole} of ${MAX_RATING} stars`}>
      {RATINGS.map((star) => (
        <Icon key={star} icon={Star} size={16} color={star <= whole ? 'warning' : 'outline'} filled={star <= whole} />
      ))}
    </Row>
  );
}

export function StarsField({
  value,
  onChange,
  ...field
}: FieldProps & { value: number; onChange: (rating: number) => void }): ReactNode {
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label}>
        {RATINGS.map((star) => (
          <Touchable
            key={star}
            role="radio"
            aria-label={`${star} of ${MAX_RATING} stars`}
            aria-checked={star === value}
            feedback="fade"
            onPress={() => onChange(star)}
            style={{ width: TARGET_SIZE, height: TARGET_SIZE, justifyContent: 'center' }}
          >
            <Icon icon={Star} size={32} color={star <= value ? 'warning' : 'outline'} filled={star <= value} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

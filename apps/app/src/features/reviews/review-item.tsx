import type { ReactNode } from 'react';
import { Column, formatInstant, Text } from '../../ui/index.ts';
import { PersonRow } from '../people/index.ts';
import { PhotoStrip } from '../photos/index.ts';
import { Stars } from './stars.tsx';
import type { Review } from './types.ts';

export function ReviewItem({ review }: { review: Review }): ReactNode {
  const { userId, author, rating, text, photoIds, createdAt } = review;
  return (
    <Column gap="sm" role="article">
      <PersonRow person={author} detail={formatInstant(createdAt, 'date')}>
        <Stars rating={rating} />
      </PersonRow>
      {text !== '' && <Text>{text}</Text>}
      {photoIds.length > 0 && <PhotoStrip photos={photoIds.map((id) => ({ ownerId: userId, id }))} height={84} />}
    </Column>
  );
}

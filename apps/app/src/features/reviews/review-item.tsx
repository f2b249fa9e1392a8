import type { ReactNode } from 'react';
import { useMe } from '../../session/index.ts';
import { Column, formatInstant, Text } from '../../ui/index.ts';
import { FlagButton } from '../moderation/index.ts';
import { PersonRow } from '../people/index.ts';
import { PhotoStrip } from '../photos/index.ts';
import { Stars } from './stars.tsx';
import type { Review } from './types.ts';

export function ReviewItem({ review }: { review: Review }): ReactNode {
  const { userId, author, rating, text, photoIds, createdAt } = review;
  const myId = useMe().id;
  return (
    <Column gap="sm" role="article">
      <PersonRow person={author} detail={formatInstant(createdAt, 'date')}>
        <Stars rating={rating} />
        {userId !== myId && <FlagButton type="review" id={review.id} />}
      </PersonRow>
      {text !== '' && <Text>{text}</Text>}
      {photoIds.length > 0 && <PhotoStrip photos={photoIds.map((id) => ({ ownerId: userId, id }))} height={84} />}
    </Column>
  );
}

import type { ReactNode } from 'react';
import { mediaSource } from '../../api/index.ts';
import { Avatar, Column, formatInstant, Row, Text } from '../../ui/index.ts';
import { PhotoStrip } from '../photos/index.ts';
import { Stars } from './stars.tsx';
import type { Review } from './types.ts';

export function ReviewItem({ review }: { review: Review }): ReactNode {
  const { userId, authorName, authorAvatarId, rating, text, photoIds, createdAt } = review;
  return (
    <Column gap="sm" role="article">
      <Row gap="md">
        <Avatar name={authorName} source={authorAvatarId && mediaSource(userId, authorAvatarId)} size={40} />
        <Column grow>
          <Text variant="label">{authorName}</Text>
          <Row gap="sm">
            <Stars rating={rating} />
            <Text variant="caption" color="muted">
              {formatInstant(createdAt, 'date')}
            </Text>
          </Row>
        </Column>
      </Row>
      {text !== '' && <Text>{text}</Text>}
      {photoIds.length > 0 && <PhotoStrip photos={photoIds.map((id) => ({ ownerId: userId, id }))} height={84} />}
    </Column>
  );
}

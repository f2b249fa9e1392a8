import type { Post, PostKind } from '@scuba-social/core/posts';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Banner, Button, Card, Chip, Column, formatAge, Row, space, Text } from '../../../ui/index.ts';
import { VISIBILITY_OPTIONS } from '../../accounts/index.ts';
import { PersonRow } from '../../people/index.ts';
import { PhotoGallery } from '../../photos/index.ts';
import { DiveCard } from '../dives/dive-card.tsx';
import { PostMarks } from './post-marks.tsx';
import { PostMenu } from './post-menu.tsx';

const KIND_LABELS: Record<PostKind, string | null> = { water: 'In the water', social: null, story: 'Story' };
const EXCERPT = { characters: 420, lines: 8 };

function bylineOf({ createdAt, kind, visibility, edited }: Post): string {
  const audience = VISIBILITY_OPTIONS.find(({ value }) => value === visibility)?.label;
  return [formatAge(createdAt), KIND_LABELS[kind], audience, edited && 'Edited'].filter(Boolean).join(' · ');
}

interface PostCardProps {
  post: Post;
  /** On the post's own screen, where its text is not cut short. */
  whole?: boolean;
  onDeleted?: () => void;
}

export function PostCard({ post, whole, onDeleted }: PostCardProps): ReactNode {
  const { id, author, text, photoIds, dive, siteId, siteName } = post;
  const navigator = useNavigator();
  const isCut = !whole && (text.length > EXCERPT.characters || text.split('\n').length > EXCERPT.lines);
  return (
    <Card padding="none">
      <Column role="article" aria-label={`Post by ${author.displayName}`}>
        <Column gap="md" padding="md" style={{ paddingBottom: space.xs }}>
          <PersonRow person={author} detail={bylineOf(post)}>
            <PostMenu post={post} onDeleted={onDeleted} />
          </PersonRow>
          {post.hidden && <Banner tone="warning" message="A moderator has hidden this. Only you can see it." />}
          {text !== '' && (
            <Text selectable numberOfLines={isCut ? EXCERPT.lines : undefined}>
              {text}
            </Text>
          )}
          {isCut && <Button compact variant="ghost" label="Read more" {...navigator.link('Post', { id })} />}
          {dive && <DiveCard dive={dive} {...navigator.link('SharedDive', { id: dive.id })} />}
          <PhotoGallery ownerId={author.id} ids={photoIds} />
          {text === '' && !dive && photoIds.length === 0 && <Text color="muted">This dive is not available.</Text>}
          {siteId && siteName && (
            <Row style={{ marginVertical: -space.xs }}>
              <Chip icon={MapPin} label={siteName} onPress={() => navigator.navigate('Network', { site: siteId })} />
            </Row>
          )}
        </Column>
        <Column padding="xs">
          <PostMarks post={post} />
        </Column>
      </Column>
    </Card>
  );
}

import type { Post } from '@scuba-social/core/posts';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../../account/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { Icon, makeStyles, OnWater, Text, Touchable, WaterBand } from '../../../ui/index.ts';
import { Sparkline, siteLabel } from '../../logbook/index.ts';

/** Fills its parent with a post's first photo, or else with its words and its dive's profile on water. */
export function PostCover({ post }: { post: Post }): ReactNode {
  const styles = useStyles();
  const { authorId, photoIds, dive, text } = post;
  if (photoIds[0]) return <Photo ownerId={authorId} id={photoIds[0]} size="small" style={styles.photo} />;
  return (
    <WaterBand style={[StyleSheet.absoluteFill, styles.water]}>
      {dive?.sparkline ? <Sparkline sparkline={dive.sparkline} style={styles.profile} /> : null}
      <Text variant="label" numberOfLines={dive?.sparkline ? 1 : 4}>
        {dive ? siteLabel(dive) : text}
      </Text>
    </WaterBand>
  );
}

export function PostTile({ post }: { post: Post }): ReactNode {
  const styles = useStyles();
  const label = [`Post by ${post.author.displayName}`, post.text.slice(0, 80)].filter(Boolean).join(': ');
  return (
    <Touchable aria-label={label} feedback="fade" style={styles.tile} {...useNavigator().link('Post', { id: post.id })}>
      <PostCover post={post} />
      {post.photoIds.length > 1 && (
        <View style={styles.several}>
          <OnWater>
            <Icon icon={Images} size={16} />
          </OnWater>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  tile: { aspectRatio: 1, margin: 1 },
  photo: { position: 'absolute', inset: 0, backgroundColor: colors.tealTint },
  water: { justifyContent: 'center', gap: space.xs, padding: space.md },
  profile: { height: '50%' },
  several: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
}));

import type { Person } from '@scuba-social/core/people';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mediaSource } from '../../api/index.ts';
import { useNavigator } from '../../navigation/index.ts';
import { Avatar, Column, Row, radius, space, TARGET_SIZE, Text, Touchable } from '../../ui/index.ts';

export function PersonAvatar({ person, size }: { person: Person; size?: number }): ReactNode {
  const { id, displayName, avatarPhotoId } = person;
  return <Avatar name={displayName} size={size} source={avatarPhotoId && mediaSource(id, avatarPhotoId, 'small')} />;
}

interface PersonRowProps {
  person: Person;
  /** A line under the name, such as when they wrote something. */
  detail?: string;
  avatarSize?: number;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

/** Someone's picture and name, as a link to their profile. */
export function PersonRow({ person, detail, avatarSize = 40, children }: PersonRowProps): ReactNode {
  const { openPath } = useNavigator();
  const href = `/people/${person.id}`;
  return (
    <Row gap="sm">
      <Touchable href={href} onPress={() => openPath(href)} feedback="fade" style={styles.link}>
        <PersonAvatar person={person} size={avatarSize} />
        <Column grow>
          <Text variant="strong" numberOfLines={2}>
            {person.displayName}
          </Text>
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET_SIZE,
    borderRadius: radius.control,
  },
});

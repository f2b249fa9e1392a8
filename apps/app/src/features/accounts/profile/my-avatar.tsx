import type { ReactNode } from 'react';
import { mediaSource } from '../../../api/index.ts';
import { useMe } from '../../../session/index.ts';
import { Avatar } from '../../../ui/index.ts';

export function MyAvatar({ name, size }: { name: string; size: number }): ReactNode {
  const { id, avatarPhotoId } = useMe();
  return <Avatar name={name} size={size} source={avatarPhotoId && mediaSource(id, avatarPhotoId, 'small')} />;
}

import { newToken } from '@scuba-social/core/common';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { uploadPhoto } from '../../../api/index.ts';
import { type PickedPhoto, pickPhotos } from '../../../platform/photo-picker/index.ts';
import { updateMe, useMe } from '../../../session/index.ts';
import { Banner, Button, Column, errorMessage, IconButton, Menu, Row, toast } from '../../../ui/index.ts';
import { MyAvatar } from './my-avatar.tsx';

/** The photo is saved as soon as it is chosen, apart from the form around it. */
export function AvatarEditor({ name }: { name: string }): ReactNode {
  const me = useMe();
  const [refusal, setRefusal] = useState<string | null>(null);
  const save = useMutation({
    networkMode: 'always',
    async mutationFn(photo: PickedPhoto | null) {
      const avatarPhotoId = photo && newToken();
      if (photo && avatarPhotoId) await uploadPhoto(me.id, avatarPhotoId, photo.bytes);
      await updateMe({ avatarPhotoId });
    },
    onSuccess: (_result, photo) => toast(photo ? 'Photo saved.' : 'Photo removed.'),
  });

  async function choose(camera: boolean): Promise<void> {
    setRefusal(null);
    const [photo] = await pickPhotos({ limit: 1, crop: 'square', camera, onRefused: setRefusal });
    if (photo) save.mutate(photo);
  }

  const label = me.avatarPhotoId ? 'Change photo' : 'Add a photo';
  const sources = [
    { label: 'Choose from library', icon: Images, onPress: () => choose(false) },
    { label: 'Take a photo', icon: Camera, onPress: () => choose(true) },
  ];
  const button = (onPress: () => void): ReactNode => (
    <Button label={label} icon={Camera} compact loading={save.isPending} onPress={onPress} />
  );

  return (
    <Column gap="md">
      <Row gap="lg">
        <MyAvatar name={name} size={80} />
        <Row gap="xs" grow wrap>
          {/* A phone's browser offers the camera in its own file dialog. */}
          {Platform.OS === 'web' ? (
            button(() => choose(false))
          ) : (
            <Menu label={label} items={sources} trigger={button} />
          )}
          {me.avatarPhotoId && (
            <IconButton label="Remove photo" icon={Trash} color="muted" onPress={() => save.mutate(null)} />
          )}
        </Row>
      </Row>
      {refusal && <Banner tone="danger" message={refusal} />}
      {save.error && (
        <Banner
          tone="danger"
          message={errorMessage(save.error)}
          action={{ label: 'Retry', onPress: () => save.mutate(save.variables) }}
        />
      )}
    </Column>
  );
}

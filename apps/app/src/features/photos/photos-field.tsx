import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Photo, useAccount } from '../../account/index.ts';
import { downloadPhoto } from '../../api/index.ts';
import { cropPhoto, pickPhotos } from '../../platform/photo-picker/index.ts';
import {
  Button,
  Column,
  errorMessage,
  FieldNote,
  Menu,
  type MenuItem,
  makeStyles,
  Row,
  Touchable,
} from '../../ui/index.ts';

interface PhotosFieldProps {
  /** Photo ids. New ones are held in `account.photos` until the form queues or uploads them. */
  value: readonly string[];
  onChange: (ids: string[]) => void;
  limit: number;
  error?: string;
}

export function PhotosField({ value, onChange, limit, error }: PhotosFieldProps): ReactNode {
  const styles = useStyles();
  const { id: ownerId, photos } = useAccount();
  const [busy, setBusy] = useState(false);
  const [refusals, setRefusals] = useState<string[]>([]);
  const refuse = (message: string): void => setRefusals((earlier) => [...earlier, message]);
  // The list can change while a picker is open.
  const latest = useRef(value);
  latest.current = value;
  const change = (ids: string[]): void => {
    latest.current = ids;
    onChange(ids);
  };

  function attempt(work: () => Promise<void>): void {
    setRefusals([]);
    work().catch((failure: unknown) => refuse(errorMessage(failure)));
  }

  async function add(camera: boolean): Promise<void> {
    setBusy(true);
    try {
      for (const { bytes } of await pickPhotos({ limit: limit - value.length, camera, onRefused: refuse })) {
        const id = await photos.hold(bytes);
        change([...latest.current, id]);
      }
    } finally {
      setBusy(false);
    }
  }

  async function replace(id: string, replacements: string[]): Promise<void> {
    change(latest.current.flatMap((other) => (other === id ? replacements : other)));
    await photos.release([id]);
  }

  async function crop(id: string): Promise<void> {
    const cropped = await cropPhoto(
      { bytes: (await photos.findBytes(id)) ?? (await downloadPhoto(ownerId, id)) },
      'free',
    );
    if (cropped) await replace(id, [await photos.hold(cropped.bytes)]);
  }

  const actionsOn = (id: string): MenuItem[] => [
    { label: 'Crop', icon: Crop, onPress: () => attempt(() => crop(id)) },
    {
      label: 'Show first',
      icon: Star,
      disabled: value[0] === id,
      onPress: () => change([id, ...value.filter((other) => other !== id)]),
    },
    { label: 'Remove', icon: Trash, destructive: true, onPress: () => attempt(() => replace(id, [])) },
  ];

  return (
    <Column gap="sm">
      {value.length > 0 && (
        <Row gap="sm" wrap>
          {value.map((id, index) => (
            <Menu
              key={id}
              label={`Photo ${index + 1}`}
              items={actionsOn(id)}
              trigger={(open) => (
                <Touchable aria-label={`Photo ${index + 1}`} feedback="fade" onPress={open}>
                  <Photo ownerId={ownerId} id={id} size="small" style={styles.tile} />
                </Touchable>
              )}
            />
          ))}
        </Row>
      )}
      {value.length < limit && (
        <Row gap="sm" wrap>
          <Button
            compact
            label="Add photos"
            icon={ImagePlus}
            loading={busy}
            onPress={() => attempt(() => add(false))}
          />
          {Platform.OS !== 'web' && (
            <Button compact label="Take a photo" icon={Camera} onPress={() => attempt(() => add(true))} />
          )}
        </Row>
      )}
      <FieldNote
        hint={value.length > 0 ? `${value.length} of ${limit} photos` : undefined}
        error={error ?? (refusals.join(' ') || undefined)}
      />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  tile: { width: 80, height: 80, borderRadius: radius.control, backgroundColor: colors.tealTint },
}));

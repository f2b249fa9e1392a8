import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Photo } from '../../account/index.ts';
import { makeStyles, Touchable } from '../../ui/index.ts';
import { PhotoViewer } from './photo-viewer.tsx';

/** How many photos stand in each row: threes, with the remainder shown larger at the top. */
function rowsOf(ids: readonly string[]): string[][] {
  const firstRowLength = ids.length % 3 || 3;
  const rows = [ids.slice(0, firstRowLength)];
  for (let start = firstRowLength; start < ids.length; start += 3) rows.push(ids.slice(start, start + 3));
  return rows;
}

/** A mosaic of one owner's photos, each of which opens full screen. */
export function PhotoGallery({ ownerId, ids }: { ownerId: string; ids: readonly string[] }): ReactNode {
  const styles = useStyles();
  const [shown, setShown] = useState<number | null>(null);
  if (ids.length === 0) return null;
  return (
    <View style={styles.mosaic}>
      {rowsOf(ids).map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((id) => (
            <Touchable
              key={id}
              aria-label={`Photo ${ids.indexOf(id) + 1} of ${ids.length}`}
              feedback="fade"
              onPress={() => setShown(ids.indexOf(id))}
              style={styles.cell}
            >
              <Photo
                ownerId={ownerId}
                id={id}
                size={row.length === 3 ? 'small' : 'medium'}
                style={[styles.photo, { aspectRatio: row.length === 1 ? 3 / 2 : 1 }]}
              />
            </Touchable>
          ))}
        </View>
      ))}
      {shown !== null && <PhotoViewer photos={ids.map((id) => ({ ownerId, id }))} index={shown} onShow={setShown} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  mosaic: { gap: 2, overflow: 'hidden', borderRadius: radius.card },
  row: { flexDirection: 'row', gap: 2 },
  cell: { flex: 1 },
  photo: { width: '100%', backgroundColor: colors.tealTint },
}));

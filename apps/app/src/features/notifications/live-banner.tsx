import { type InboxEntry, NOTIFICATION_KINDS } from '@scuba-social/core/notifications';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShowing } from '../../navigation/index.ts';
import { Column, IconButton, makeStyles, Row, Text, Touchable, useAnnouncement, useIsWide } from '../../ui/index.ts';
import { useNewest, useOpenNotification } from './inbox.ts';
import { NotificationMark } from './notification-mark.tsx';

const SHOWN_MS = 6_000;

const isUrgent = ({ kind }: InboxEntry): boolean => NOTIFICATION_KINDS[kind]?.urgent === true;

/** What has just arrived. It goes once it is read or withdrawn; only an urgent one waits to be dismissed. */
function useArrival(): [entry: InboxEntry | undefined, dismiss: () => void] {
  const items = useNewest()?.items;
  const isShowing = useIsShowing();
  const newestKnownId = useRef<string>(undefined);
  const [shownId, setShownId] = useState<string>();
  const shown = items?.find(({ id, read }) => id === shownId && !read);

  const take = useEffectEvent((entries: InboxEntry[]) => {
    const known = newestKnownId.current;
    const newestId = entries[0]?.id ?? '';
    if (known === undefined || newestId > known) newestKnownId.current = newestId;
    // What was there when the app opened is not news, and the bell counts it.
    if (known === undefined || isShowing('/notifications')) return;
    const arrived = entries.filter(({ id, read, path }) => id > known && !read && !isShowing(path));
    const next = arrived.find(isUrgent) ?? (shown && isUrgent(shown) ? shown : arrived[0]);
    if (next) setShownId(next.id);
  });
  useEffect(() => items && take(items), [items]);

  const passingId = shown && !isUrgent(shown) ? shown.id : undefined;
  useEffect(() => {
    if (!passingId) return;
    const timer = setTimeout(setShownId, SHOWN_MS, undefined);
    return () => clearTimeout(timer);
  }, [passingId]);

  return [shown, () => setShownId(undefined)];
}

export function LiveBanner(): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const { top } = useSafeAreaInsets();
  const open = useOpenNotification();
  const [entry, dismiss] = useArrival();
  useAnnouncement(entry?.title);
  return (
    <View aria-live="polite" style={[styles.slot, wide && styles.corner, { top }]}>
      {entry && (
        <Row role="region" aria-label="New notification" style={[styles.banner, isUrgent(entry) && styles.urgent]}>
          <Touchable
            href={entry.path}
            onPress={() => {
              dismiss();
              open(entry);
            }}
            style={styles.link}
          >
            <NotificationMark entry={entry} />
            <Column grow>
              <Text variant="label" numberOfLines={2}>
                {entry.title}
              </Text>
              {entry.body !== '' && (
                <Text variant="small" color="muted" numberOfLines={2}>
                  {entry.body}
                </Text>
              )}
            </Column>
          </Touchable>
          <IconButton icon={X} label="Dismiss" color="muted" onPress={dismiss} />
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  slot: { position: 'absolute', left: space.sm, right: space.sm, pointerEvents: 'box-none' },
  corner: { left: 'auto', right: space.lg, width: 420 },
  banner: {
    overflow: 'hidden',
    marginTop: space.sm,
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
  },
  urgent: { borderWidth: 2, borderColor: colors.danger },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
}));

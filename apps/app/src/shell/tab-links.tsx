import { StackActions, useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccountIfSignedIn } from '../account/index.ts';
import { SEEKER_SCREENS } from '../features/jobs/routes.ts';
import { useUnreadCount } from '../features/notifications/index.ts';
import type { TabDefinition } from '../navigation/define-routes.ts';
import { actionFor, useRouteTable } from '../navigation/use-navigator.ts';
import { CountBadge, fonts, Icon, Logo, makeStyles, Row, Text, Touchable, WaterBand } from '../ui/index.ts';

const JOBS: TabDefinition = { label: 'Jobs', icon: Briefcase };
const INBOX: TabDefinition = { label: 'Notifications', icon: Bell, useBadge: useUnreadCount };

interface TabFace {
  tab: TabDefinition;
  active: boolean;
  count: number | undefined;
}

type Face = (props: TabFace) => ReactNode;

const always = (): boolean => true;
const noBadge = (): undefined => undefined;

function TabLink(props: { name: string; tab: TabDefinition; active: boolean; Face: Face; grow: boolean }): ReactNode {
  const { name, tab, active, Face, grow } = props;
  const { useVisible = always, useBadge = noBadge } = tab;
  const styles = useStyles();
  const navigation = useNavigation();
  const table = useRouteTable();
  const count = useBadge();
  if (!useVisible()) return null;

  function open(): void {
    const showTab = (): void => navigation.dispatch(actionFor(table, { name }));
    const onTabs = (): boolean => navigation.getState()?.index === 0;
    if (Platform.OS !== 'web' || onTabs()) {
      showTab();
      return;
    }
    // Done as one move, the new tab would overwrite the old one in the browser's history, and Back would leave the app.
    navigation.dispatch(StackActions.popToTop());
    setTimeout(() => onTabs() && showTab());
  }

  return (
    <Touchable
      href={table.pathOf({ name })}
      aria-label={count ? `${tab.label}, ${count}` : tab.label}
      {...(Platform.OS === 'web' ? { 'aria-current': active && 'page' } : { role: 'tab', 'aria-selected': active })}
      onPress={open}
      style={[styles.link, grow && styles.grow]}
    >
      <Face tab={tab} active={active} count={count} />
    </Touchable>
  );
}

function TabLinks({ screen, Face, grow = false }: { screen: string; Face: Face; grow?: boolean }): ReactNode {
  const table = useRouteTable();
  const active = table.tabOf(screen);
  return table.tabs.map(
    ({ name, tab }) =>
      tab && <TabLink key={name} name={name} tab={tab} active={name === active} Face={Face} grow={grow} />,
  );
}

function BarFace({ tab, active, count }: TabFace): ReactNode {
  const styles = useStyles();
  const color = active ? 'teal' : 'muted';
  return (
    <View style={styles.barFace}>
      <View style={[styles.pill, active && styles.activePill]}>
        <Icon icon={tab.icon} size={22} color={color} />
        <View style={styles.barCount}>
          <CountBadge count={count} />
        </View>
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.barLabel}>
        {tab.label}
      </Text>
    </View>
  );
}

function SideFace({ tab, active, count }: TabFace): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" padding="md" style={[styles.link, active && styles.activeRow]}>
      <Icon icon={tab.icon} size={22} color={active ? 'teal' : 'muted'} />
      <Text variant="strong" color={active ? 'text' : 'muted'} style={styles.grow}>
        {tab.label}
      </Text>
      <CountBadge count={count} />
    </Row>
  );
}

/** `screen` is the one in view, whose tab is marked. */
export function TabBar({ screen }: { screen: string }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TabLinks screen={screen} Face={BarFace} grow />
    </View>
  );
}

export function Sidebar({ screen }: { screen: string }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const signedIn = useAccountIfSignedIn() !== undefined;
  return (
    <WaterBand style={[styles.sidebar, { paddingTop: insets.top }]}>
      <Row role="banner" gap="md" style={styles.brand}>
        <Logo />
        <Text variant="title" style={styles.brandName}>
          Scuba Diving Social
        </Text>
      </Row>
      <View role="navigation" aria-label="Main" style={styles.sideLinks}>
        <TabLinks screen={screen} Face={SideFace} />
        <TabLink name="Jobs" tab={JOBS} active={SEEKER_SCREENS.includes(screen)} Face={SideFace} grow={false} />
        {signedIn && (
          <TabLink name="Notifications" tab={INBOX} active={screen === 'Notifications'} Face={SideFace} grow={false} />
        )}
      </View>
    </WaterBand>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  link: { borderRadius: radius.control },
  grow: { flex: 1 },
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  barFace: { alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: space.xs },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.round },
  activePill: { backgroundColor: colors.tealTint },
  barCount: { position: 'absolute', top: -space.xs, left: '62%' },
  barLabel: { fontFamily: fonts.strong },
  sidebar: { width: 224, borderRightWidth: 1, borderColor: 'rgba(255, 255, 255, 0.1)' },
  brand: { padding: space.xl },
  brandName: { fontSize: 20, lineHeight: 22 },
  sideLinks: { gap: space.xs, paddingHorizontal: space.md },
  activeRow: { backgroundColor: colors.sunken },
}));

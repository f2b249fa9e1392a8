import { StatusBar } from 'expo-status-bar';
import { type ReactNode, type Ref, useContext, useEffect } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineNotice } from '../states/offline-notice.tsx';
import { makeStyles, OnWater, useTheme } from '../theme/theme.tsx';
import { ScreenPlaceContext } from './screen-context.ts';
import { ScreenHeader } from './screen-header.tsx';
import { useIsWide } from './use-is-wide.ts';
import { WaterBand } from './water-band.tsx';

const MAX_WIDTHS = { narrow: 480, readable: 760, wide: 1120, full: undefined };

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Replaces the navigator's Back; `null` hides it. */
  onBack?: (() => void) | null;
  /** Content on a band of deep water under the header. It scrolls with the page. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Floats over the bottom corner. Leave room for it at the end of a list. */
  floating?: ReactNode;
  /** `false` when the content scrolls itself, as a list or a map does. It then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  width?: keyof typeof MAX_WIDTHS;
  /** `false` for a screen that draws its own heading. */
  header?: boolean;
  children?: ReactNode;
}

export function Screen(props: ScreenProps): ReactNode {
  const { title, subtitle, actions, hero, footer, floating, children } = props;
  const { scroll = true, width = 'readable', header = true } = props;
  const styles = useStyles();
  const { dark } = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const place = useContext(ScreenPlaceContext);
  const ownsPage = place.focused && !place.inPane;

  useEffect(() => {
    if (ownsPage && Platform.OS === 'web') document.title = `${title} · Scuba Diving Social`;
  }, [ownsPage, title]);

  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const bottom = { paddingBottom: place.aboveTabBar ? 0 : insets.bottom };
  const onBack = props.onBack === null ? undefined : (props.onBack ?? place.goBack);
  const bar = header && (
    <View style={column}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        level={place.inPane ? 2 : 1}
        onBack={onBack}
        actions={
          <>
            {actions}
            {place.lastAction}
          </>
        }
      />
    </View>
  );
  const band = hero ? (
    <WaterBand>
      <View style={[column, styles.hero]}>{hero}</View>
    </WaterBand>
  ) : null;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {ownsPage && <StatusBar style={hero || dark ? 'light' : 'dark'} />}
      <View style={[hero ? styles.deep : null, { paddingTop: insets.top + (wide && header ? 12 : 0) }]}>
        {hero ? <OnWater>{bar}</OnWater> : bar}
      </View>
      {ownsPage && <OfflineNotice />}
      <View style={[styles.fill, !footer && !scroll && bottom]}>
        {scroll ? (
          <ScrollView
            ref={props.scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.page, !footer && bottom]}
            // A page of plain text must still scroll by keyboard.
            {...(Platform.OS === 'web' && { tabIndex: 0 })}
          >
            {band}
            <View style={[column, styles.content, floating ? styles.clearOfFloating : null]}>{children}</View>
          </ScrollView>
        ) : (
          <>
            {band}
            <View style={[column, styles.fill]}>{children}</View>
          </>
        )}
        {floating ? (
          <View style={[styles.floating, !footer && { marginBottom: bottom.paddingBottom }]}>{floating}</View>
        ) : null}
      </View>
      {footer ? (
        <View style={[styles.footer, bottom]}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  deep: { backgroundColor: colors.deep },
  column: { width: '100%', alignSelf: 'center' },
  page: { flexGrow: 1 },
  hero: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg, paddingBottom: space.xxl },
  clearOfFloating: { paddingBottom: 96 },
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: radius.control,
    boxShadow: '0 4px 14px rgba(6, 20, 31, 0.3)',
  },
  footer: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));

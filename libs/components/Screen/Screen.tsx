import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import { use, createContext, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../common/metrics';
import { themedStyles, useTheme } from '../../common/theme';
import { useServices } from '../../core/services';
import type { LoadState } from '../Loadable/Loadable';

/** What every screen shows under its content, above the keyboard. */
export const ScreenFooterContext = createContext<ReactNode>(null);

/** A page's padding. It includes the bottom safe area when there is no tab bar. */
export function usePagePadding() {
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return { padding: space.lg, paddingBottom: space.xl + (aboveTabs ? 0 : insets.bottom) };
}

export function usePullToRefresh(live: LoadState | undefined) {
  const { colors } = useTheme();
  return (
    live && (
      <RefreshControl
        refreshing={live.refreshing}
        onRefresh={live.refresh}
        tintColor={colors.accent}
      />
    )
  );
}

interface Props extends PropsWithChildren {
  /** Draws the accent gradient behind the top of the page. */
  wash?: boolean;
  /** Adds pull to refresh. */
  live?: LoadState;
  /** Leaves out the ScrollView and padding, for a child that scrolls by itself (see `usePagePadding`). */
  fixed?: boolean;
  /** Buttons that stay at the bottom, above the keyboard, while the rest scrolls. */
  actions?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A page that scrolls, and stays clear of the status bar, the home bar and the keyboard. */
export function Screen({ wash, live, fixed, actions, scrollRef, children }: Props) {
  const { Gradient } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = usePagePadding();
  const pullToRefresh = usePullToRefresh(live);
  const underHeader = use(HeaderShownContext);
  const headerHeight = use(HeaderHeightContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={underHeader ? headerHeight : 0}
      style={styles.page}
    >
      {wash && (
        <Gradient colors={[...colors.wash, colors.page]} direction="down" style={styles.wash} />
      )}
      <View style={[styles.frame, !underHeader && { paddingTop: insets.top }]}>
        {fixed ? (
          children
        ) : (
          <ScrollView
            ref={scrollRef}
            // Lets a keyboard scroll a page that holds only text.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, padding]}
            refreshControl={pullToRefresh}
          >
            {children}
          </ScrollView>
        )}
        {actions ? <View style={[padding, styles.actions]}>{actions}</View> : null}
      </View>
      {use(ScreenFooterContext)}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  wash: { position: 'absolute', top: 0, start: 0, end: 0, height: 420 },
  frame: { flex: 1, width: '100%', maxWidth: 600, alignSelf: 'center' },
  actions: { paddingTop: space.sm, gap: space.sm },
  content: { flexGrow: 1, gap: space.lg },
}));

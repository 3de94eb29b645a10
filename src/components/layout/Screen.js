import { createContext, use } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../theme';

/** The height that the floating tab bar covers; 0 outside the tabs. */
export const TabBarClearanceContext = createContext(0);
/** True inside a full-height sheet. */
export const SheetContext = createContext(false);
const FooterContext = createContext(false);

/** The padding that keeps the end of scrolling content clear of the tab bar and the home bar. */
export function useBottomClearance() {
  const tabBarClearance = use(TabBarClearanceContext);
  const hasFooter = use(FooterContext);
  const insets = useSafeAreaInsets();
  return spacing.gutter + (hasFooter ? 0 : Math.max(tabBarClearance, insets.bottom));
}

/** The page: `header`, then `children`, then a `Footer`, all clear of the keyboard. */
export function Screen({ header, footer, children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right, paddingTop: top }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {header}
        <FooterContext value={Boolean(footer)}>
          <View style={styles.content}>{children}</View>
        </FooterContext>
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  content: { flex: 1 },
}));

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomBarHeight } from './useBottomBarHeight';

/** Keeps a focused field's border and error message visible above the footer. */
const FIELD_CLEARANCE = 48;

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Pinned above the bottom inset or the keyboard. */
  footer?: ReactNode;
  /** False when `children` holds its own list; it then gets no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of a stack screen: safe areas, keyboard handling, and a header if `title` is set. */
export function Screen(props: ScreenProps): ReactNode {
  const { title, dismissButton, action, footer, isScrollable = true, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const visibleFooterHeight = footer ? footerHeight : 0;
  useBottomBarHeight(visibleFooterHeight + insets.bottom);

  const header = title !== undefined && (
    <ScreenHeader title={title} dismissButton={dismissButton} action={action} />
  );
  const footerView = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { marginBottom: insets.bottom }]}
    >
      {footer}
    </View>
  ) : null;
  const screenStyle = [styles.screen, { paddingTop: insets.top }];

  if (!isScrollable) {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={screenStyle}
      >
        {header}
        <View style={styles.body}>{children}</View>
        {footerView}
      </KeyboardAvoidingView>
    );
  }
  return (
    <View style={screenStyle}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={visibleFooterHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        // The decimal keypad of iOS has no key that closes it.
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.screen + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerView}</KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.cardGap, paddingHorizontal: SPACING.screen },
  footer: {
    gap: 8,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.cardGap,
    backgroundColor: colors.background,
  },
}));

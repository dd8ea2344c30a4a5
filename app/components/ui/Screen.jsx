import { useState } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../../constants/theme";
import { CacheTimestampContext } from "./cacheTimestamp";
import Header from "./Header";
import OfflineBanner from "./OfflineBanner";
import useRefreshControl from "./useRefreshControl";

/** The frame of a page. Only scrollable content gets the page gutter and a gap between children. */
const Screen = ({
  title,
  leading,
  onBack,
  headerRight,
  hasHeader = true,
  isScrollable = false,
  isGrouped = false,
  updatedAt,
  onRefresh,
  footer,
  style,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const [cacheTimestamp, setCacheTimestamp] = useState(null);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, isGrouped ? styles.groupedPage : styles.page]}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        {hasHeader && <Header title={title} leading={leading} onBack={onBack} trailing={headerRight} />}
        <OfflineBanner updatedAt={updatedAt ?? cacheTimestamp} style={hasHeader && styles.banner} />
        <CacheTimestampContext value={setCacheTimestamp}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[styles.scrollContent, style]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, style]}>{children}</View>
          )}
        </CacheTimestampContext>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { backgroundColor: colors.page },
  groupedPage: { backgroundColor: colors.pageGrouped },
  banner: { marginBottom: spacing.sm },
  scrollContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export default Screen;

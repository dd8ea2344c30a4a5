import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../constants/theme";
import Button from "./Button";
import CenteredMessage from "./CenteredMessage";
import IconBox from "./IconBox";

const SHORT_SCREEN_HEIGHT = 700;

const EmptyState = ({ illustration = "search", tone, title, message, actionTitle, onActionPress, style, children }) => {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;

  return (
    <View style={[styles.state, isShortScreen && styles.compactState, style]}>
      <IconBox
        illustration={illustration}
        tone={tone}
        size={isShortScreen ? 96 : 136}
        isRound
        style={styles.illustration}
      />
      <CenteredMessage title={title} message={message} />
      {actionTitle ? (
        <Button variant="small" title={actionTitle} onPress={onActionPress} style={styles.action} />
      ) : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  state: { alignItems: "center", gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxxl },
  compactState: { paddingVertical: spacing.lg },
  illustration: { marginBottom: spacing.lg },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});

export default EmptyState;

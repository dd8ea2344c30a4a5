import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../../constants/theme";
import { IconButton, Text } from "../ui";

/** The dimmed layer over the video: a header with Back, centered `children` and a `footer`. */
const PlayerFrame = ({ heading, subheading, headerRight, footer, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, right, bottom, left } = useSafeAreaInsets();

  return (
    <View style={[styles.frame, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>
      <View style={styles.scrim} />
      <View style={styles.header}>
        <IconButton
          icon="arrow-back"
          color="textInverse"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.headings}>
          <Text variant="bodyStrong" color="textInverse" numberOfLines={1}>
            {heading}
          </Text>
          {subheading ? (
            <Text variant="caption" color="textInverse" numberOfLines={1}>
              {subheading}
            </Text>
          ) : null}
        </View>
        {headerRight}
      </View>
      <View style={styles.center}>{children}</View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  scrim: { position: "absolute", inset: 0, pointerEvents: "none", opacity: 0.6, backgroundColor: colors.black },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xs, padding: spacing.sm },
  headings: { flex: 1 },
  center: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  footer: { minHeight: 60, justifyContent: "center", paddingHorizontal: spacing.lg },
});

export default PlayerFrame;

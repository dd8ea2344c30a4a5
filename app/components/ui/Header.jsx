import { useNavigation } from "@react-navigation/native";
import { isValidElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, TOUCH_TARGET } from "../../constants/theme";
import BackButton from "./BackButton";
import MenuButton from "./MenuButton";
import Text from "./Text";
import Wordmark from "./Wordmark";

// Above this scale, a single word can be wider than the space between the buttons.
const MAX_TITLE_FONT_SCALE = 1.3;

const getDefaultLeading = (navigation) => {
  if (navigation.openDrawer) return "menu";
  return navigation.canGoBack() ? "back" : "none";
};

/** `leading` is "menu", "back", "none" or an element. */
const Header = ({ title, leading, onBack, trailing }) => {
  const navigation = useNavigation();
  const leadingType = leading ?? (onBack ? "back" : getDefaultLeading(navigation));

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leadingType === "menu" && <MenuButton />}
        {leadingType === "back" && <BackButton onPress={onBack} />}
        {isValidElement(leading) && leading}
      </View>
      {title ? (
        <Text
          role="heading"
          variant="title"
          weight="semibold"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : (
        <Wordmark />
      )}
      <View style={[styles.side, styles.trailingSide]}>
        <View>{trailing}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.sm },
  side: { flexGrow: 1, flexBasis: 0, minWidth: TOUCH_TARGET },
  trailingSide: { alignItems: "flex-end" },
  title: { flexShrink: 1 },
});

export default Header;

import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { spacing, TOUCH_TARGET } from "../../constants/theme";
import BackButton from "./BackButton";
import BoundedText from "./BoundedText";
import MenuButton from "./MenuButton";
import Wordmark from "./Wordmark";

const getDefaultLeading = (navigation) => {
  if (navigation.openDrawer) return "menu";
  return navigation.canGoBack() ? "back" : "none";
};

const Header = ({ title, leading, onBack, trailing }) => {
  const navigation = useNavigation();
  const leadingType = leading ?? (onBack ? "back" : getDefaultLeading(navigation));

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leadingType === "menu" && <MenuButton />}
        {leadingType === "back" && <BackButton onPress={onBack} />}
      </View>
      {title ? (
        <BoundedText
          role="heading"
          variant="title"
          weight="semibold"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </BoundedText>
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

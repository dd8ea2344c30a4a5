import { useState } from "react";
import { StyleSheet } from "react-native";

import { Icon, ModalSheet, Touchable } from "../../app/components/ui";
import { colors, radii } from "../../app/constants/theme";
import DevControls from "./DevControls";

const DevMenu = () => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable label="Development menu" hitSlop={{ left: 12 }} onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon name="construct" size={11} color="textInverse" />
      </Touchable>
      <ModalSheet title="Development" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <DevControls />
      </ModalSheet>
    </>
  );
};

const styles = StyleSheet.create({
  // The tab is no wider than the page gutter, so it covers no content.
  tab: {
    position: "absolute",
    top: "38%",
    right: 0,
    width: 16,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
});

export default DevMenu;

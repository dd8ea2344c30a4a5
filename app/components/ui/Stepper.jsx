import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../constants/theme";
import { triggerHaptic } from "../../utils/haptics";
import IconButton from "./IconButton";
import Text from "./Text";

/** `label` names what is counted, for screen readers. */
const Stepper = ({ value, onChange, min = 0, max = 99, label }) => {
  const { t } = useTranslation();

  const changeValue = (delta) => {
    triggerHaptic("selection");
    onChange(value + delta);
  };

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        size={18}
        color="brandText"
        label={t("common.decrease", { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <Text aria-live="polite" variant="bodyStrong" color="brandText" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        size={18}
        color="brandText"
        label={t("common.increase", { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    height: 44,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radii.full,
    backgroundColor: colors.brandFill,
  },
  value: { minWidth: 18 },
});

export default Stepper;

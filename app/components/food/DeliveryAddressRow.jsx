import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, TOUCH_TARGET } from "../../constants/theme";
import { Icon, IconBox, Text, Touchable } from "../ui";

/** Shows the address of `useDeliveryAddress` and opens the address search. */
const DeliveryAddressRow = ({ delivery, maxLines }) => {
  const { t } = useTranslation();
  const text = delivery.address?.text ?? t(delivery.isLocating ? "places.locating" : "food.address.choose");

  return (
    <Touchable label={`${t("food.address.deliverTo")}: ${text}`} onPress={delivery.chooseAddress} style={styles.row}>
      <IconBox icon="location" />
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {t("food.address.deliverTo")}
        </Text>
        <Text variant="bodyStrong" numberOfLines={maxLines}>
          {text}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});

export default DeliveryAddressRow;

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { Button, CopyButton } from "../ui";
import { isPromoUsable, PROMO_SERVICES } from "./promoServices";

/** `onUse(route, params)` opens a service's booking screen with the code applied. */
const PromoActions = ({ promo, onUse }) => {
  const { t } = useTranslation();
  if (!isPromoUsable(promo)) return null;

  return (
    <View style={styles.actions}>
      {promo.services.map((service) => (
        <Button
          key={service}
          variant="small"
          title={t(promo.services.length === 1 ? "promos.useNow" : `promos.useFor.${service}`)}
          onPress={() => onUse(PROMO_SERVICES[service].route, { promoCode: promo.code })}
          style={styles.action}
        />
      ))}
      <CopyButton variant="link" text={promo.code} title={t("promos.copyCode")} style={styles.action} />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, minWidth: "45%" },
});

export default PromoActions;

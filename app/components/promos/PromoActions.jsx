import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { Button, CopyButton } from "../ui";
import { isPromoUsable, PROMO_SERVICES } from "./promoServices";

/** `onUse(route, params)` opens a service's booking screen with the code applied. `isProminent` is for a sheet. */
const PromoActions = ({ promo, isProminent = false, onUse }) => {
  const { t } = useTranslation();
  if (!isPromoUsable(promo)) return null;

  const hasOneService = promo.services.length === 1;
  const isPrimary = isProminent && hasOneService;
  return (
    <View style={styles.actions}>
      {promo.services.map((service) => (
        <Button
          key={service}
          variant={isPrimary ? "primary" : "small"}
          title={t(hasOneService ? "promos.useNow" : `promos.useFor.${service}`)}
          onPress={() => onUse(PROMO_SERVICES[service].route, { promoCode: promo.code })}
          style={isPrimary ? styles.primaryAction : styles.action}
        />
      ))}
      <CopyButton variant="link" text={promo.code} title={t("promos.copyCode")} style={styles.action} />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, minWidth: "48%" },
  primaryAction: { width: "100%" },
});

export default PromoActions;

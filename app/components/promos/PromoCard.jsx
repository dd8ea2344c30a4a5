import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { Card } from "../ui";
import PromoActions from "./PromoActions";
import PromoBanner from "./PromoBanner";
import PromoTerms from "./PromoTerms";

const PromoCard = ({ promo, onUse }) => (
  <Card style={styles.card}>
    <PromoBanner promo={promo} style={styles.banner} />
    <View style={styles.body}>
      <PromoTerms promo={promo} />
      <PromoActions promo={promo} onUse={onUse} />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.lg, overflow: "hidden" },
  banner: { borderRadius: 0 },
  body: { gap: spacing.lg, padding: spacing.lg },
});

export default PromoCard;

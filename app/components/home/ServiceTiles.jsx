import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { Illustration, Text, Touchable } from "../ui";

const MIN_THREE_COLUMN_WIDTH = 310;

const SERVICES = [
  { name: "ride", routeName: "RideBooking", illustration: "motorcycle" },
  { name: "food", routeName: "RestaurantList", illustration: "noodles" },
  { name: "courier", routeName: "CourierBooking", illustration: "parcel" },
  { name: "bills", routeName: "Bills", illustration: "electricity" },
  { name: "dramas", routeName: "Dramas", illustration: "clapperboard" },
  { name: "driver", routeName: "DriverMode", illustration: "car" },
];

const ServiceTiles = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_THREE_COLUMN_WIDTH ? "45%" : "30%";

  return (
    <View style={styles.grid}>
      {SERVICES.map(({ name, routeName, illustration }) => (
        <Touchable
          key={name}
          label={t(`home.services.${name}`)}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.tile, { flexBasis, backgroundColor: colors[name] }]}
        >
          <Text variant="label" weight="semibold" style={styles.title}>
            {t(`home.services.${name}`)}
          </Text>
          <Illustration name={illustration} size={60} style={styles.illustration} />
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  tile: { flexGrow: 1, minHeight: 102, justifyContent: "space-between", borderRadius: radii.lg },
  title: { paddingTop: 10, paddingLeft: 10 },
  illustration: { alignSelf: "flex-end", margin: spacing.sm, marginTop: spacing.xs },
});

export default ServiceTiles;

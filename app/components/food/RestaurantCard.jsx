import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { formatDistance } from "../../utils/units";
import { Card, Text } from "../ui";
import FoodPhoto from "./FoodPhoto";
import OpenStatus from "./OpenStatus";

export const RESTAURANT_PHOTO_HEIGHT = 132;

const RestaurantCard = ({ restaurant, onPress }) => {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress} style={styles.card}>
      <FoodPhoto path={restaurant.photoUrl} illustrationSize={72} isDimmed={!restaurant.isOpen} style={styles.photo} />
      <View style={styles.body}>
        <Text variant="subtitle" numberOfLines={2}>
          {restaurant.name}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {`${t(`food.cuisines.${restaurant.cuisine}`)} · ${formatDistance(restaurant.distanceKm)}`}
        </Text>
        {restaurant.matchedDishNames.length > 0 && (
          <Text variant="label" color="brandText" numberOfLines={2}>
            {restaurant.matchedDishNames.join(" · ")}
          </Text>
        )}
        <OpenStatus restaurant={restaurant} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.lg, overflow: "hidden" },
  photo: { height: RESTAURANT_PHOTO_HEIGHT },
  body: { padding: spacing.lg, paddingTop: spacing.md },
});

export default RestaurantCard;

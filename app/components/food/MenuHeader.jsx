import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useCartStore } from "../../stores/cartStore";
import { getDistanceMeters } from "../../utils/geometry";
import { formatDistance } from "../../utils/units";
import { Card, Notice, Skeleton, Text } from "../ui";
import FoodPhoto from "./FoodPhoto";
import OpenStatus from "./OpenStatus";

export const COVER_HEIGHT = 190;
const CARD_OVERLAP = 44;
const CARD_SKELETON_HEIGHT = 77;

const RestaurantSummary = ({ menu: { restaurant, minDeliveryFee } }) => {
  const { t } = useTranslation();
  const address = useCartStore((cart) => cart.address);
  const facts = [
    t(`food.cuisines.${restaurant.cuisine}`),
    address && formatDistance(getDistanceMeters(address, restaurant) / 1000),
    t("food.deliveryFeeFrom", { amount: minDeliveryFee }),
  ];

  return (
    <>
      <Text role="heading" variant="title">
        {restaurant.name}
      </Text>
      <Text variant="label" weight="regular" color="textSecondary">
        {facts.filter(Boolean).join(" · ")}
      </Text>
      <OpenStatus restaurant={restaurant} />
    </>
  );
};

/** The cover, extended by `topInset` under the status bar, and the restaurant's card. Without `menu`, a skeleton. */
const MenuHeader = ({ menu, topInset }) => {
  const { t } = useTranslation();
  const height = COVER_HEIGHT + topInset;
  const isClosed = menu?.restaurant.isOpen === false;

  return (
    <>
      <View style={styles.cover}>
        {menu ? (
          <FoodPhoto path={menu.restaurant.photoUrl} illustrationSize={80} isDimmed={isClosed} style={{ height }} />
        ) : (
          <Skeleton height={height} radius={0} />
        )}
      </View>
      <Card variant="raised" style={styles.card}>
        {menu ? (
          <RestaurantSummary menu={menu} />
        ) : (
          <View style={styles.skeleton}>
            <Skeleton width="55%" height={18} />
            <Skeleton width="85%" height={12} />
            <Skeleton width="35%" height={20} />
          </View>
        )}
      </Card>
      {isClosed && <Notice tone="warning" message={t("food.closedNotice")} style={styles.notice} />}
    </>
  );
};

const styles = StyleSheet.create({
  cover: { marginHorizontal: -spacing.lg },
  card: { marginTop: -CARD_OVERLAP, marginBottom: spacing.lg },
  skeleton: { height: CARD_SKELETON_HEIGHT, justifyContent: "space-around" },
  notice: { marginBottom: spacing.lg },
});

export default MenuHeader;

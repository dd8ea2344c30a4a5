import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import OrderStatusCard from "../../components/orders/OrderStatusCard";
import PastOrderCard from "../../components/orders/PastOrderCard";
import { ChipRow, EmptyState, QueryList, Screen, SectionHeader, Skeleton } from "../../components/ui";
import { radii, spacing } from "../../constants/theme";
import { useActiveOrders, usePastOrders } from "../../hooks/orders/useOrderLists";
import { formatDayLabel } from "../../utils/dates";

const FILTERS = {
  all: { illustration: "map", bookingRoute: "RideBooking" },
  ride: { kind: "ride", illustration: "motorcycle", bookingRoute: "RideBooking" },
  food: { kind: "food", illustration: "noodles", bookingRoute: "RestaurantList" },
  courier: { kind: "courier", illustration: "parcel", bookingRoute: "CourierBooking" },
};
const CARD_HEIGHT = 214;

const OrderListSkeleton = () => (
  <View style={styles.skeleton}>
    <Skeleton width={88} height={18} />
    <Skeleton height={CARD_HEIGHT} radius={radii.xl} />
    <Skeleton height={CARD_HEIGHT} radius={radii.xl} />
  </View>
);

const OrderListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState("all");
  const { kind, illustration, bookingRoute } = FILTERS[filter];
  const activeQuery = useActiveOrders();
  const pastQuery = usePastOrders(kind);
  const activeOrders = (activeQuery.data ?? []).filter((order) => !kind || order.kind === kind);
  const filterOptions = Object.keys(FILTERS).map((value) => ({ value, label: t(`orders.filters.${value}`) }));

  const header = (
    <View style={styles.header}>
      <ChipRow options={filterOptions} value={filter} onChange={setFilter} />
      {activeOrders.length > 0 && <SectionHeader isOverline title={t("orders.active")} style={styles.activeTitle} />}
      {activeOrders.map((order) => (
        <OrderStatusCard key={order.id} order={order} />
      ))}
    </View>
  );

  const emptyState = (
    <EmptyState
      illustration={illustration}
      title={t("orders.empty.title")}
      message={t("orders.empty.message")}
      actionTitle={t(`orders.empty.actions.${kind ?? "ride"}`)}
      onActionPress={() => navigation.navigate(bookingRoute)}
    />
  );

  return (
    <Screen title={t("orders.title")}>
      <QueryList
        query={pastQuery}
        onRefresh={() => Promise.all([activeQuery.refetch(), pastQuery.refetch()])}
        header={header}
        gap={spacing.md}
        getGroupTitle={(order) => formatDayLabel(order.createdAt)}
        renderItem={({ item }) => <PastOrderCard order={item} />}
        skeleton={<OrderListSkeleton />}
        emptyState={activeOrders.length > 0 ? null : emptyState}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  activeTitle: { marginTop: spacing.sm },
  skeleton: { gap: spacing.md, marginTop: spacing.xl },
});

export default OrderListScreen;

import { useQueryClient } from "@tanstack/react-query";

import DriverStatusCard from "../../components/driver/DriverStatusCard";
import ServiceTiles from "../../components/home/ServiceTiles";
import HomeOrders from "../../components/orders/HomeOrders";
import PromoCarousel from "../../components/promos/PromoCarousel";
import DestinationSearch from "../../components/ride/DestinationSearch";
import { Screen, StaleDataNotice } from "../../components/ui";
import BalanceCard from "../../components/wallet/BalanceCard";
import { useDriver } from "../../hooks/driver/useDriver";
import { useHomeOrders } from "../../hooks/orders/useHomeOrders";
import { useWallet } from "../../hooks/wallet/useWallet";

const HomeScreen = ({ navigation }) => {
  const queryClient = useQueryClient();
  const walletQuery = useWallet();
  const orders = useHomeOrders();
  const { data: driver } = useDriver();

  const statusCards = (
    <>
      {driver?.online && <DriverStatusCard driver={driver} />}
      {orders.length > 0 && <HomeOrders orders={orders} />}
    </>
  );

  return (
    <Screen
      isScrollable
      updatedAt={walletQuery.dataUpdatedAt}
      onRefresh={() => queryClient.refetchQueries({ type: "active" })}
      footer={(driver?.online || orders.length > 0) && statusCards}
    >
      <BalanceCard walletQuery={walletQuery} onPress={() => navigation.navigate("Wallet")} />
      <StaleDataNotice query={walletQuery} />
      <DestinationSearch />
      <ServiceTiles />
      <PromoCarousel />
    </Screen>
  );
};

export default HomeScreen;

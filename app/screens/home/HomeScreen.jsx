import { useQueryClient } from "@tanstack/react-query";

import ServiceTiles from "../../components/home/ServiceTiles";
import HomeOrders from "../../components/orders/HomeOrders";
import PromoCarousel from "../../components/promos/PromoCarousel";
import DestinationSearch from "../../components/ride/DestinationSearch";
import { Screen, StaleDataNotice } from "../../components/ui";
import BalanceCard from "../../components/wallet/BalanceCard";
import { useHomeOrders } from "../../hooks/orders/useHomeOrders";
import { useWallet } from "../../hooks/wallet/useWallet";

const HomeScreen = ({ navigation }) => {
  const queryClient = useQueryClient();
  const walletQuery = useWallet();
  const orders = useHomeOrders();

  return (
    <Screen
      isScrollable
      updatedAt={walletQuery.dataUpdatedAt}
      onRefresh={() => queryClient.refetchQueries({ type: "active" })}
      footer={orders.length > 0 && <HomeOrders orders={orders} />}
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

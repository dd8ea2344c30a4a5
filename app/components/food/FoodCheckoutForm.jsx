import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFoodCheckout } from "../../hooks/food/useFoodCheckout";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { setCartPromoCode } from "../../stores/cartStore";
import OrderButton from "../checkout/OrderButton";
import PaymentRow from "../checkout/PaymentRow";
import QuoteErrorNotice from "../checkout/QuoteErrorNotice";
import DriverNoteField from "../places/DriverNoteField";
import PromoRow from "../promos/PromoRow";
import { Divider, Screen, Text } from "../ui";
import CartLines from "./CartLines";
import DeliveryAddressRow from "./DeliveryAddressRow";
import FoodPriceSummary from "./FoodPriceSummary";

const CART_ERROR_CODES = ["restaurant_closed", "dish_unavailable"];

const FoodCheckoutForm = () => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const foodCheckout = useFoodCheckout();
  const { delivery, quoteQuery, option, lastOption, checkout } = foodCheckout;
  const hasCartError = CART_ERROR_CODES.includes(quoteQuery.error?.code);
  const cashDisabledReason = foodCheckout.isCashRefused
    ? getErrorMessage({ code: "cash_limit_exceeded", details: lastOption })
    : undefined;

  const getBlockingReason = () => {
    if (quoteQuery.error?.code === "restaurant_closed") return t("food.checkout.closed");
    if (hasCartError) return getErrorMessage(quoteQuery.error);
    if (!delivery.address && !delivery.isLocating) return t("food.checkout.needsAddress");
    return checkout.paymentMethod === "cash" ? cashDisabledReason : undefined;
  };
  const blockingReason = getBlockingReason();

  const footer = (
    <>
      {blockingReason && (
        <Text role="alert" variant="label" color="error" align="center">
          {blockingReason}
        </Text>
      )}
      <OrderButton
        checkout={checkout}
        title={t("food.checkout.order")}
        isDisabled={Boolean(blockingReason)}
        onPress={foodCheckout.placeOrder}
      />
    </>
  );

  return (
    <Screen
      isScrollable
      title={t("food.checkout.title")}
      onRefresh={delivery.address ? quoteQuery.refetch : undefined}
      footer={footer}
    >
      <DeliveryAddressRow delivery={delivery} maxLines={3} />
      {!hasCartError && <QuoteErrorNotice query={quoteQuery} onChangeAddress={delivery.chooseAddress} />}
      <DriverNoteField value={foodCheckout.dropoffNote} onChangeText={foodCheckout.setDropoffNote} />
      <Divider />
      <View style={checkout.isPending && styles.locked}>
        <CartLines restaurant={foodCheckout.restaurant} entries={foodCheckout.entries} />
        <PaymentRow checkout={checkout} cashDisabledReason={cashDisabledReason} />
        <PromoRow service="food" promoCode={foodCheckout.promoCode} option={option} onChange={setCartPromoCode} />
      </View>
      <FoodPriceSummary option={lastOption} isLoading={!option && !quoteQuery.isError && !blockingReason} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  locked: { pointerEvents: "none" },
});

export default FoodCheckoutForm;

import { useTranslation } from "react-i18next";

import { Button, Text } from "../ui";

const OrderButton = ({ checkout, title, isDisabled = false, onPress }) => {
  const { t } = useTranslation();
  const { isChecking, omittedPromoCode } = checkout;
  const notice = isChecking
    ? t("checkout.checking")
    : omittedPromoCode && t("checkout.promoOmitted", { code: omittedPromoCode });

  return (
    <>
      {notice && (
        <Text role="alert" variant="label" color="pending" align="center">
          {notice}
        </Text>
      )}
      <Button
        title={title}
        price={checkout.total}
        isLoading={checkout.isPending}
        isDisabled={isDisabled || !checkout.canPlaceOrder}
        onPress={onPress}
      />
    </>
  );
};

export default OrderButton;

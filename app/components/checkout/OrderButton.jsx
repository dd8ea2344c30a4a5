import { useTranslation } from "react-i18next";

import { Button, Text } from "../ui";

const OrderButton = ({ checkout, title, isDisabled = false, onPress }) => {
  const { t } = useTranslation();

  return (
    <>
      {checkout.isChecking && (
        <Text role="alert" variant="label" color="pending" align="center">
          {t("checkout.checking")}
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

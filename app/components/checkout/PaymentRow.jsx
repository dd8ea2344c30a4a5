import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useWallet } from "../../hooks/wallet/useWallet";
import { formatRupiah } from "../../utils/money";
import { Button, ListRow, ModalSheet, OptionRow } from "../ui";

const describeWallet = (wallet, missingAmount, t) => {
  if (!wallet) return { subtitle: t("checkout.walletHint") };
  if (wallet.status === "frozen") return { subtitle: t("checkout.walletFrozen"), subtitleColor: "error" };
  const balance = formatRupiah(wallet.balance);
  return missingAmount > 0
    ? { subtitle: t("checkout.walletShort", { balance, amount: formatRupiah(missingAmount) }), subtitleColor: "error" }
    : { subtitle: balance };
};

/** Shows the payment method of `checkout` and opens the sheet that changes it. */
const PaymentRow = ({ checkout, cashDisabledReason }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: wallet } = useWallet();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const missingAmount = wallet && checkout.total ? checkout.total - wallet.balance : 0;

  const methods = {
    wallet: { title: t("checkout.wallet"), icon: "wallet", ...describeWallet(wallet, missingAmount, t) },
    cash: {
      title: t("checkout.cash"),
      icon: "cash",
      tone: "success",
      subtitle: cashDisabledReason ?? t("checkout.cashHint"),
      subtitleColor: cashDisabledReason ? "error" : undefined,
    },
  };
  const selectedMethod = methods[checkout.paymentMethod];

  const selectMethod = (paymentMethod) => {
    checkout.setPaymentMethod(paymentMethod);
    setIsSheetVisible(false);
  };
  const openTopUp = () => {
    setIsSheetVisible(false);
    navigation.navigate("TopUp", { amount: missingAmount });
  };

  return (
    <>
      <ListRow
        {...selectedMethod}
        label={`${t("checkout.paymentMethod")}: ${selectedMethod.title}, ${selectedMethod.subtitle}`}
        hasDivider
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet
        isVisible={isSheetVisible}
        title={t("checkout.paymentMethod")}
        onClose={() => setIsSheetVisible(false)}
        footer={missingAmount > 0 && <Button variant="secondary" title={t("common.topUp")} onPress={openTopUp} />}
      >
        {Object.entries(methods).map(([paymentMethod, rowProps]) => (
          <OptionRow
            key={paymentMethod}
            {...rowProps}
            isSelected={paymentMethod === checkout.paymentMethod}
            isDisabled={paymentMethod === "cash" && Boolean(cashDisabledReason)}
            onPress={() => selectMethod(paymentMethod)}
          />
        ))}
      </ModalSheet>
    </>
  );
};

export default PaymentRow;

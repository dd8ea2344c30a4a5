import { useTranslation } from "react-i18next";

import PaymentNotice from "../../components/payments/PaymentNotice";
import { AmountField, BlockSkeleton, Button, QueryView, Screen } from "../../components/ui";
import TopupMethodPicker from "../../components/wallet/TopupMethodPicker";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useReplaceScreen } from "../../hooks/useReplaceScreen";
import { useTopupForm } from "../../hooks/wallet/useTopupForm";

const PRESET_AMOUNTS = [20_000, 50_000, 100_000, 200_000, 500_000, 1_000_000];

const TopUpScreen = ({ route }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const replaceScreen = useReplaceScreen();
  const form = useTopupForm({
    suggestedAmount: route.params?.amount,
    onCreated: (topup) => replaceScreen("TopUpStatus", { topupId: topup.id }),
  });

  const footer = (
    <>
      <PaymentNotice payment={form.mutation} />
      <Button
        title={t("common.continue")}
        price={form.amount || undefined}
        isLoading={form.mutation.isPending}
        isDisabled={isOffline || !form.optionsQuery.data}
        onPress={form.submitTopup}
      />
    </>
  );

  return (
    <Screen isScrollable title={t("common.topUp")} footer={footer}>
      <QueryView query={form.optionsQuery} skeleton={<BlockSkeleton blockHeights={[112, 88, 72, 72]} />}>
        {(options) => (
          <>
            <AmountField
              label={t("wallet.topUp.amount")}
              value={form.amountText}
              onChangeText={form.setAmountText}
              presets={PRESET_AMOUNTS}
              hint={t(
                options.maxAmount < options.minAmount ? "wallet.topUp.capReached" : "wallet.topUp.limits",
                options,
              )}
              error={form.amountError}
            />
            <TopupMethodPicker
              channelsByMethod={options.channelsByMethod}
              value={form.payment}
              onChange={form.setPayment}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default TopUpScreen;

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useWallet } from "../../hooks/wallet/useWallet";
import { Button, Icon, Notice, Screen, Text } from "../ui";
import FrozenNotice from "../wallet/FrozenNotice";
import PayeeCard from "./PayeeCard";

/** The frame of a payment's second step. `children` are its fields. */
const AmountStep = ({ title, payee, errorMessage, isPending, onContinue, children }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const walletQuery = useWallet();

  const footer = (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      {walletQuery.data && (
        <View style={styles.balance}>
          <Icon name="wallet-outline" size={16} color="textSecondary" />
          <Text variant="label" color="textSecondary">
            {t("payments.amount.balance", walletQuery.data)}
          </Text>
        </View>
      )}
      <Button title={t("common.continue")} isLoading={isPending} isDisabled={isOffline} onPress={onContinue} />
    </>
  );

  return (
    <Screen isScrollable title={title} footer={footer} updatedAt={walletQuery.dataUpdatedAt}>
      <FrozenNotice walletQuery={walletQuery} />
      <PayeeCard payee={payee} />
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  balance: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.xs },
});

export default AmountStep;

import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { colors } from "../../constants/theme";
import { useOrderSharing, useShareLinkRevocation } from "../../hooks/safety/useShareLink";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { confirmAction } from "../../stores/dialogStore";
import { ListRow } from "../ui";

const ShareRows = ({ order }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const sharing = useOrderSharing(order);
  const revocation = useShareLinkRevocation(order.id);

  const getStatusProps = ({ isPending, error }, hint) => ({
    subtitle: error ? getErrorMessage(error) : hint,
    subtitleColor: error ? "error" : undefined,
    trailing: isPending ? <ActivityIndicator color={colors.brand} /> : undefined,
  });

  const handleStopPress = async () => {
    const isConfirmed = await confirmAction({
      title: t("safety.share.stopTitle"),
      message: t("safety.share.stopMessage", { context: order.kind }),
      confirmTitle: t("safety.share.stopConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  };

  return (
    <>
      <ListRow
        hasDivider
        icon="share-social"
        title={t("safety.share.title", { context: order.kind })}
        onPress={() => sharing.mutate()}
        {...getStatusProps(sharing, t("safety.share.hint"))}
      />
      {order.isShared && (
        <ListRow
          hasDivider
          icon="eye-off"
          tone="neutral"
          title={t("safety.share.stop")}
          onPress={handleStopPress}
          {...getStatusProps(revocation, t("safety.share.active"))}
        />
      )}
    </>
  );
};

export default ShareRows;

import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { showToast } from "../../stores/toastStore";
import { triggerHaptic } from "../../utils/haptics";
import Button from "./Button";

const CopyButton = ({ text, title, variant = "small", style }) => {
  const { t } = useTranslation();

  const handlePress = async () => {
    const isCopied = await setStringAsync(text).catch(() => false);
    triggerHaptic("selection");
    showToast(
      isCopied ? { tone: "success", message: t("common.copied") } : { tone: "error", message: t("common.copyFailed") },
    );
  };

  return (
    <Button
      variant={variant}
      icon="copy-outline"
      title={title ?? t("common.copy")}
      onPress={handlePress}
      style={style}
    />
  );
};

export default CopyButton;

import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** Presents the skeletons inside it to screen readers as one loading indicator. */
const SkeletonGroup = (viewProps) => {
  const { t } = useTranslation();

  return <View accessible role="progressbar" aria-label={t("common.loading")} {...viewProps} />;
};

export default SkeletonGroup;

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow, SectionHeader } from "../ui";

const ICONS_BY_EFFECT = { gracePeriod: "time", erased: "trash", retained: "document-text" };

const DeletionEffects = ({ gracePeriodDays }) => {
  const { t } = useTranslation();

  return (
    <View>
      <SectionHeader title={t("account.deletion.effects.title")} />
      {Object.entries(ICONS_BY_EFFECT).map(([effect, icon]) => (
        <ListRow
          key={effect}
          icon={icon}
          tone="neutral"
          title={t(`account.deletion.effects.${effect}.title`, { days: gracePeriodDays })}
          subtitle={t(`account.deletion.effects.${effect}.hint`)}
        />
      ))}
    </View>
  );
};

export default DeletionEffects;

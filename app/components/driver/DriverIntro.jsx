import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, EmptyState, ListRow, Screen } from "../ui";

const BENEFITS = [
  { name: "hours", illustration: "hourglass", tone: "driver" },
  { name: "payout", illustration: "moneyBag", tone: "courier" },
  { name: "documents", illustration: "idCard", tone: "bills" },
];

const DriverIntro = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      isScrollable
      title={t("common.drawer.DriverMode")}
      footer={<Button title={t("driver.intro.action")} onPress={() => navigation.navigate("DriverRegistration")} />}
    >
      <EmptyState illustration="motorcycle" title={t("driver.intro.title")} message={t("driver.intro.message")} />
      <View>
        {BENEFITS.map(({ name, illustration, tone }) => (
          <ListRow
            key={name}
            illustration={illustration}
            tone={tone}
            title={t(`driver.intro.${name}.title`)}
            subtitle={t(`driver.intro.${name}.message`)}
          />
        ))}
      </View>
    </Screen>
  );
};

export default DriverIntro;

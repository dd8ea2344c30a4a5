import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../constants/theme";
import { useConfirmSignOut } from "../../hooks/useConfirmSignOut";
import { Divider, SectionHeader } from "../ui";
import DrawerItem from "./DrawerItem";
import DrawerProfile from "./DrawerProfile";
import LanguageSwitch from "./LanguageSwitch";

const PAGES = [
  { name: "Home", icon: "home" },
  { name: "Wallet", icon: "wallet" },
  { name: "Orders", icon: "receipt" },
  { name: "Promos", icon: "pricetag" },
  { name: "DriverMode", icon: "speedometer" },
  { name: "Account", icon: "person" },
];

const DrawerContent = ({ state, navigation }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const confirmSignOut = useConfirmSignOut();
  const currentPageName = state.routes[state.index].name;

  const openPage = (name) => {
    navigation.navigate(name);
    navigation.closeDrawer();
  };

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      <DrawerProfile onPress={() => openPage("Account")} />
      <Divider />
      <View style={styles.pages}>
        {PAGES.map(({ name, icon }) => (
          <DrawerItem
            key={name}
            icon={icon}
            title={t(`common.drawer.${name}`)}
            isSelected={name === currentPageName}
            onPress={() => openPage(name)}
          />
        ))}
      </View>
      <View style={styles.language}>
        <SectionHeader isOverline title={t("common.language")} />
        <LanguageSwitch />
      </View>
      <Divider />
      <DrawerItem icon="log-out" color="error" title={t("common.signOut")} onPress={confirmSignOut} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  pages: { flexGrow: 1 },
  language: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});

export default DrawerContent;

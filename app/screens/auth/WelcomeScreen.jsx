import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import LanguageButton from "../../components/auth/LanguageButton";
import WelcomePage from "../../components/auth/WelcomePage";
import { Button, Screen, Wordmark } from "../../components/ui";
import { colors, radii, spacing } from "../../constants/theme";
import { usePreferencesStore } from "../../stores/preferencesStore";

const PAGES = [
  {
    name: "rides",
    tiles: [
      { illustration: "motorcycle", tone: "ride" },
      { illustration: "map", tone: "courier" },
      { illustration: "car", tone: "driver" },
    ],
  },
  {
    name: "deliveries",
    tiles: [
      { illustration: "noodles", tone: "food" },
      { illustration: "chicken", tone: "ride" },
      { illustration: "parcel", tone: "courier" },
    ],
  },
  {
    name: "wallet",
    tiles: [
      { illustration: "purse", tone: "driver" },
      { illustration: "electricity", tone: "food" },
      { illustration: "clapperboard", tone: "dramas" },
    ],
  },
];

const finishWelcome = () => usePreferencesStore.setState({ hasSeenWelcome: true });

const WelcomeScreen = () => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;

  const showNextPage = () => pagerRef.current.scrollTo({ x: (pageIndex + 1) * width, animated: !isMotionReduced });

  const footer = (
    <Button
      title={isLastPage ? t("auth.welcome.start") : t("common.continue")}
      onPress={isLastPage ? finishWelcome : showNextPage}
    />
  );

  return (
    <Screen hasHeader={false} footer={footer}>
      <View style={styles.topBar}>
        <Wordmark style={styles.wordmark} />
        <LanguageButton />
        {!isLastPage && <Button variant="link" title={t("auth.welcome.skip")} onPress={finishWelcome} />}
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {PAGES.map((page, index) => (
          <WelcomePage key={page.name} page={page} isCurrent={index === pageIndex} />
        ))}
      </ScrollView>
      <View aria-hidden style={styles.dots}>
        {PAGES.map((page, index) => (
          <View key={page.name} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  topBar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
  },
  wordmark: { position: "absolute", left: 0, right: 0, textAlign: "center" },
  dots: { flexDirection: "row", justifyContent: "center", gap: spacing.sm, paddingVertical: spacing.md },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.handle },
  currentDot: { width: 24, backgroundColor: colors.brand },
});

export default WelcomeScreen;

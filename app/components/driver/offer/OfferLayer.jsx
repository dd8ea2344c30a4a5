import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { colors, spacing } from "../../../constants/theme";
import { closeOffer } from "../../../hooks/driver/driverCache";
import { useOfferAnnouncement } from "../../../hooks/driver/useOffer";
import { useRemainingSeconds } from "../../../hooks/useRemainingSeconds";
import { navigationRef } from "../../../navigation/navigationRef";
import { triggerHaptic } from "../../../utils/haptics";
import { ModalLayer } from "../../ui";
import OfferCard from "./OfferCard";

const HAPTIC_INTERVAL_SECONDS = 3;

// Android Back must not decline an offer by accident.
const ignoreBackPress = () => {};

/** Shows the offer card above every screen and sheet until the offer's deadline. */
const OfferLayer = ({ offer }) => {
  const queryClient = useQueryClient();
  const insets = useSafeAreaInsets();
  const remainingSeconds = useRemainingSeconds(offer.deadlineMs);
  const hapticIndex = Math.ceil(remainingSeconds / HAPTIC_INTERVAL_SECONDS);
  // Driver mode draws the way to the pickup behind the card, so it is not dimmed.
  const [hasScrim] = useState(() => navigationRef.getCurrentRoute()?.name !== "DriverMode");
  useOfferAnnouncement(offer);

  useEffect(() => {
    if (hapticIndex > 0) triggerHaptic("warning");
    else closeOffer(queryClient, offer.id);
  }, [hapticIndex, queryClient, offer.id]);

  const layer = (
    <View style={[styles.layer, hasScrim && styles.scrim, { paddingTop: insets.top + spacing.lg }]}>
      <OfferCard offer={offer} remainingSeconds={remainingSeconds} />
    </View>
  );

  // iOS cannot present a modal while a sheet of another parent is open.
  if (Platform.OS === "ios") {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{layer}</FullWindowOverlay>;
  }
  return <ModalLayer onClose={ignoreBackPress}>{layer}</ModalLayer>;
};

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, justifyContent: "flex-end" },
  scrim: { backgroundColor: colors.scrim },
});

export default OfferLayer;

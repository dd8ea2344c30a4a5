import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { colors, tones } from "../../constants/theme";
import Illustration from "./Illustration";

/** Shows `illustration` on a pastel background if `uri` is missing or fails to load. `style` sets the size. */
const RemoteImage = ({ uri, label = "", illustration = "plate", illustrationSize = 48, tone = "food", style }) => {
  const [failedUri, setFailedUri] = useState(null);

  return (
    <View style={[styles.frame, { backgroundColor: colors[tones[tone].background] }, style]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          contentFit="cover"
          loading="eager"
          transition={150}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Illustration name={illustration} size={illustrationSize} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});

export default RemoteImage;

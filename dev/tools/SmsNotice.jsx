import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { httpClient, sendRequest } from "../../app/api/client";
import { getProfile } from "../../app/api/generated/operations";
import { Icon, Text, Touchable } from "../../app/components/ui";
import { colors, radii, shadows, spacing } from "../../app/constants/theme";

const CODE_REQUEST_PATTERN = /code$/;

const fetchSmsCode = async (requestBody) => {
  const phone = JSON.parse(requestBody ?? "{}").phone ?? (await getProfile()).phone;
  return (await sendRequest({ url: "/dev/sms", params: { phone } })).code;
};

/** Shows the code that the fake SMS sender logged, after each request that sends one. */
const SmsNotice = () => {
  const insets = useSafeAreaInsets();
  const [code, setCode] = useState(null);

  useEffect(() => {
    const interceptorId = httpClient.interceptors.response.use((response) => {
      const { method, url, data } = response.config;
      if (method === "post" && CODE_REQUEST_PATTERN.test(url)) fetchSmsCode(data).then(setCode, console.warn);
      return response;
    });
    return () => httpClient.interceptors.response.eject(interceptorId);
  }, []);

  if (!code) return null;

  return (
    <Touchable
      label={`Development SMS: ${code}. Dismiss`}
      onPress={() => setCode(null)}
      style={[styles.notice, { top: insets.top + spacing.xs }]}
    >
      <Icon name="chatbubble" size={16} color="accent" />
      <Text variant="label" color="textInverse">
        Dev SMS
      </Text>
      <Text variant="subtitle" color="textInverse">
        {code}
      </Text>
      <Icon name="close" size={16} color="textInverse" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  notice: {
    ...shadows.floating,
    position: "absolute",
    alignSelf: "center",
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.banner,
  },
});

export default SmsNotice;

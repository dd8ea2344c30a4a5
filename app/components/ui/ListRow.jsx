import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../constants/theme";
import Icon from "./Icon";
import IconBox from "./IconBox";
import Text from "./Text";
import Touchable from "./Touchable";

const ListRow = ({
  title,
  titleColor,
  subtitle,
  subtitleColor = "textSecondary",
  icon,
  illustration,
  tone,
  leading,
  value,
  trailing,
  onPress,
  hasDivider = false,
  hasChevron = Boolean(onPress) && !trailing,
  style,
  ...touchableProps
}) => {
  const rowStyle = [styles.row, hasDivider && styles.divider, style];
  const content = (
    <>
      {leading}
      {(icon || illustration) && <IconBox icon={icon} illustration={illustration} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor} numberOfLines={4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="label" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;

  return (
    <Touchable onPress={onPress} style={rowStyle} {...touchableProps}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.fillStrong },
  texts: { flex: 1 },
  value: { maxWidth: "45%" },
});

export default ListRow;

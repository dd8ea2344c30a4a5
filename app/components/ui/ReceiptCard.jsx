import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { formatDateTime } from "../../utils/dates";
import { formatRupiah } from "../../utils/money";
import AmountText from "./AmountText";
import CopyableCode from "./CopyableCode";
import DetailRow from "./DetailRow";
import Divider from "./Divider";
import Gradient from "./Gradient";
import Icon from "./Icon";
import Text from "./Text";

const STATUS_CIRCLE_SIZE = 72;

const STATUS_STYLES = {
  success: { icon: "checkmark", gradient: "success" },
  pending: { icon: "time-outline", gradient: "pending" },
  failed: { icon: "close", gradient: "error" },
  refunded: { icon: "arrow-undo", gradient: "blue" },
};

/** Belongs on a grouped Screen. `sections` holds arrays of DetailRow props; rows without a value are omitted. */
const ReceiptCard = ({ status, title, message, timestamp, amount, code, sections = [], children }) => (
  <View style={styles.card}>
    <Gradient
      name={STATUS_STYLES[status].gradient}
      start={{ x: 0.5, y: 0 }}
      end={{ x: 0.5, y: 1 }}
      style={styles.statusCircle}
    >
      <Icon name={STATUS_STYLES[status].icon} size={36} color="textInverse" />
    </Gradient>
    <View>
      <Text role="heading" aria-live="polite" variant="title" align="center">
        {title}
      </Text>
      {timestamp ? (
        <Text variant="caption" color="textSecondary" align="center">
          {formatDateTime(timestamp)}
        </Text>
      ) : null}
    </View>
    {amount !== undefined && <AmountText align="center">{formatRupiah(amount)}</AmountText>}
    {message ? (
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    ) : null}
    {code ? <CopyableCode {...code} /> : null}
    {sections
      .map((rows) => rows.filter((row) => row?.value))
      .filter((rows) => rows.length > 0)
      .map((rows, index) => (
        <View key={rows[0].label}>
          {(index > 0 || !code) && <Divider style={styles.divider} />}
          {rows.map((row) => (
            <DetailRow key={row.label} {...row} />
          ))}
        </View>
      ))}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginTop: STATUS_CIRCLE_SIZE / 2 + spacing.sm,
    padding: spacing.xl,
    paddingTop: 0,
    borderRadius: radii.xl,
    backgroundColor: colors.page,
  },
  statusCircle: {
    width: STATUS_CIRCLE_SIZE,
    height: STATUS_CIRCLE_SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginTop: -STATUS_CIRCLE_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.page,
    borderRadius: radii.full,
  },
  divider: { marginBottom: spacing.sm },
});

export default ReceiptCard;

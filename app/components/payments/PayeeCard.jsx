import { StyleSheet } from "react-native";

import { Avatar, Card, ListRow } from "../ui";

/** `payee` is `{ name, detail, illustration }`. A payee without an illustration is a person. */
const PayeeCard = ({ payee: { name, detail, illustration }, variant = "outlined" }) => (
  <Card variant={variant} style={styles.card}>
    <ListRow
      title={name}
      subtitle={detail}
      illustration={illustration}
      leading={!illustration && <Avatar name={name} size={44} />}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});

export default PayeeCard;

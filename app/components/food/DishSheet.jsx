import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { MAX_LINE_QUANTITY } from "../../stores/cartStore";
import { confirmAction } from "../../stores/dialogStore";
import { formatRupiah } from "../../utils/money";
import { Button, ModalSheet, Notice, Stepper, Text, TextField } from "../ui";
import FoodPhoto from "./FoodPhoto";

const MAX_NOTE_LENGTH = 200;
const PHOTO_HEIGHT_RATIO = 0.28;

/** Edits the quantity and note of a dish. `onSave({qty, note})` resolves to whether the cart was changed. */
const DishSheet = ({ dish, line, unavailableReason, onSave, onClose }) => {
  const { t } = useTranslation();
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_RATIO;
  const savedNote = line?.note ?? "";
  const [qty, setQty] = useState(line?.qty ?? 1);
  const [note, setNote] = useState(savedNote);

  const handleSave = async () => {
    if (await onSave({ qty, note: note.trim() })) onClose();
  };

  const handleClose = async () => {
    const discardPrompt = { title: t("food.note.discardTitle"), confirmTitle: t("food.note.discard") };
    if (note.trim() === savedNote || (await confirmAction(discardPrompt))) onClose();
  };

  const saveButton =
    qty === 0 ? (
      <Button variant="danger" title={t("food.cart.remove")} onPress={handleSave} />
    ) : (
      <Button title={t(line ? "common.save" : "food.add")} price={dish.price * qty} onPress={handleSave} />
    );

  return (
    <ModalSheet isVisible onClose={handleClose} footer={!unavailableReason && saveButton}>
      <FoodPhoto path={dish.photoUrl} illustrationSize={72} style={[styles.photo, { height: photoHeight }]} />
      <View>
        <Text role="heading" variant="title">
          {dish.name}
        </Text>
        {dish.description ? <Text color="textSecondary">{dish.description}</Text> : null}
      </View>
      <View style={styles.priceRow}>
        <Text variant="subtitle">{formatRupiah(dish.price)}</Text>
        {!unavailableReason && (
          <Stepper label={dish.name} value={qty} min={line ? 0 : 1} max={MAX_LINE_QUANTITY} onChange={setQty} />
        )}
      </View>
      {unavailableReason ? (
        <Notice tone="warning" message={unavailableReason} />
      ) : (
        <TextField
          label={t("food.note.label")}
          placeholder={t("food.note.placeholder")}
          value={note}
          onChangeText={setNote}
          maxLength={MAX_NOTE_LENGTH}
          enterKeyHint="done"
        />
      )}
    </ModalSheet>
  );
};

const styles = StyleSheet.create({
  photo: { borderRadius: radii.xl },
  priceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});

export default DishSheet;

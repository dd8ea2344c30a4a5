import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from "../../utils/parcelForm";
import SelectableCard from "../checkout/SelectableCard";
import DriverNoteField from "../places/DriverNoteField";
import { BoundedText, Illustration, SectionHeader, TextField } from "../ui";

const SIZE_ILLUSTRATIONS = { S: "envelope", M: "shoppingBags", L: "parcel" };
const WEIGHT_LIMITS = { min: MIN_WEIGHT_KG, max: MAX_WEIGHT_KG };

const ParcelFields = ({ form }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <SectionHeader title={t("courier.parcel")} />
      <View role="radiogroup" style={styles.sizes}>
        {Object.entries(SIZE_ILLUSTRATIONS).map(([size, illustration]) => (
          <SelectableCard
            key={size}
            isSelected={size === form.values.size}
            onSelect={() => form.setValue("size", size)}
          >
            <Illustration name={illustration} size={40} style={styles.illustration} />
            <BoundedText variant="bodyStrong">{t(`courier.sizes.${size}.name`)}</BoundedText>
            <BoundedText variant="caption" color="textSecondary">
              {t(`courier.sizes.${size}.examples`)}
            </BoundedText>
          </SelectableCard>
        ))}
      </View>
      <TextField
        label={t("courier.weight")}
        suffix="kg"
        inputMode="decimal"
        maxLength={8}
        selectTextOnFocus
        hint={t("courier.weightHint", WEIGHT_LIMITS)}
        error={form.weightKg === null ? t("courier.weightInvalid", WEIGHT_LIMITS) : undefined}
        {...form.getFieldProps("weight")}
      />
      <DriverNoteField
        label={t("courier.noteLabel")}
        placeholder={t("courier.notePlaceholder")}
        {...form.getFieldProps("note")}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  sizes: { flexDirection: "row", gap: spacing.sm },
  illustration: { marginBottom: spacing.xs },
});

export default ParcelFields;

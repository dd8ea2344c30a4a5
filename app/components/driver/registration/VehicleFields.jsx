import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../constants/theme";
import { parsePlate } from "../../../utils/plates";
import SelectableCard from "../../checkout/SelectableCard";
import { Illustration, Text, TextField } from "../../ui";

const MAX_MODEL_LENGTH = 40;
const MAX_PLATE_LENGTH = 20;

const VehicleFields = ({ form: { values, errors, setField }, vehicles }) => {
  const { t } = useTranslation();
  const plateInputRef = useRef(null);

  const handlePlateBlur = () => {
    const plate = parsePlate(values.plate);
    if (plate) setField("plate", plate);
  };

  return (
    <>
      <View role="radiogroup" aria-label={t("driver.vehicles.title")} style={styles.vehicles}>
        {vehicles.map((vehicle) => (
          <SelectableCard
            key={vehicle}
            isSelected={vehicle === values.vehicle}
            onSelect={() => setField("vehicle", vehicle)}
          >
            <Illustration name={vehicle} size={48} />
            <Text variant="subtitle">{t(`orders.services.${vehicle}`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`driver.registration.services.${vehicle}`)}
            </Text>
          </SelectableCard>
        ))}
      </View>
      <TextField
        label={t("driver.registration.model")}
        placeholder={t(`driver.registration.modelExample.${values.vehicle}`)}
        value={values.model}
        error={errors.model}
        maxLength={MAX_MODEL_LENGTH}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(model) => setField("model", model)}
        onSubmitEditing={() => plateInputRef.current.focus()}
      />
      <TextField
        ref={plateInputRef}
        label={t("driver.registration.plate")}
        placeholder={t("driver.registration.plateExample")}
        value={values.plate}
        error={errors.plate}
        maxLength={MAX_PLATE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(plate) => setField("plate", plate)}
        onBlur={handlePlateBlur}
      />
    </>
  );
};

const styles = StyleSheet.create({
  vehicles: { flexDirection: "row", gap: spacing.md },
});

export default VehicleFields;

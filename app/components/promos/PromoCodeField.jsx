import { useTranslation } from "react-i18next";

import { usePromoCodeForm } from "../../hooks/promos/usePromoCodeForm";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { Button, TextField } from "../ui";

const MAX_CODE_LENGTH = 32;

const PromoCodeField = ({ service, total, onApply }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const form = usePromoCodeForm({ service, total, onApply });

  return (
    <TextField
      label={t("promos.codeLabel")}
      placeholder={t("promos.codePlaceholder")}
      value={form.text}
      onChangeText={form.changeText}
      onSubmitEditing={form.submitCode}
      error={form.error && getErrorMessage(form.error)}
      maxLength={MAX_CODE_LENGTH}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
      suffix={
        <Button
          variant="link"
          title={t("promos.apply")}
          isLoading={form.isPending}
          isDisabled={!form.canSubmit}
          onPress={form.submitCode}
        />
      }
    />
  );
};

export default PromoCodeField;

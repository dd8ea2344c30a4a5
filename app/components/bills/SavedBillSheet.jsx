import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteSavedBill, useSaveBill } from "../../hooks/bills/useSavedBills";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { confirmDeletion } from "../../stores/dialogStore";
import { showToast } from "../../stores/toastStore";
import { formatCustomerNumber } from "../../utils/customerNumbers";
import { Button, ModalSheet, Text, TextField } from "../ui";
import { getProviderName } from "./describeBill";

const MAX_NICKNAME_LENGTH = 30;

/** Saves the number of a payment, or renames or deletes a saved bill (an `account` that has a nickname). */
const SavedBillSheet = ({ account, onClose }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const saveMutation = useSaveBill();
  const deleteMutation = useDeleteSavedBill();
  const [nickname, setNickname] = useState(account.nickname ?? "");
  const requestError = saveMutation.error ?? deleteMutation.error;
  const isSaved = Boolean(account.nickname);
  const isNicknameEmpty = nickname.trim() === "";

  const closeWithToast = (message) => {
    onClose();
    showToast({ tone: "success", message });
  };

  const handleSave = () => {
    if (isNicknameEmpty) return;
    saveMutation.mutate({ ...account, nickname }, { onSuccess: () => closeWithToast(t("bills.saved.saved")) });
  };

  const handleDelete = async () => {
    const isConfirmed = await confirmDeletion({
      title: t("bills.saved.deleteTitle", { nickname: account.nickname }),
      message: t("bills.saved.deleteMessage"),
    });
    if (isConfirmed) deleteMutation.mutate(account.id, { onSuccess: () => closeWithToast(t("bills.saved.deleted")) });
  };

  return (
    <ModalSheet
      isVisible
      title={t(isSaved ? "bills.saved.editTitle" : "bills.saved.add")}
      onClose={onClose}
      footer={
        <Button
          title={t("common.save")}
          isDisabled={isNicknameEmpty}
          isLoading={saveMutation.isPending}
          onPress={handleSave}
        />
      }
    >
      <Text color="textSecondary">{`${getProviderName(t, account.provider)} · ${formatCustomerNumber(account)}`}</Text>
      <TextField
        autoFocus={!isSaved}
        label={t("bills.saved.nickname")}
        placeholder={t("bills.saved.nicknameExample")}
        value={nickname}
        onChangeText={setNickname}
        maxLength={MAX_NICKNAME_LENGTH}
        error={requestError && getErrorMessage(requestError)}
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
      {isSaved && (
        <Button
          variant="danger"
          icon="trash-outline"
          title={t("bills.saved.delete")}
          isLoading={deleteMutation.isPending}
          onPress={handleDelete}
        />
      )}
    </ModalSheet>
  );
};

export default SavedBillSheet;

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getPhonePrefix, parseCustomerNumber } from "../../utils/customerNumbers";

const SECONDARY_ID_FORMAT = { minLength: 1, maxLength: 8 };

const describeNumberRule = (t, { type, minLength, maxLength }) => {
  if (type === "phone") return t("errors.invalid_phone_number");
  return t(minLength === maxLength ? "bills.form.exactLength" : "bills.form.lengthRange", { minLength, maxLength });
};

/** The fields of one category's form. `initialAccount` is a saved bill or an earlier payment. */
export const useBillForm = (providers, initialAccount) => {
  const { t } = useTranslation();
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const [fields, setFields] = useState({
    providerCode: initialAccount?.provider.code ?? providers[0].code,
    numberText: initialAccount?.customerNumber ?? "",
    secondaryIdText: initialAccount?.secondaryId ?? "",
    monthCount: 1,
  });

  const isProviderAutomatic = providers[0].phonePrefixes.length > 0;
  const phonePrefix = getPhonePrefix(fields.numberText);
  const provider = providers.find(({ code, phonePrefixes }) =>
    isProviderAutomatic ? phonePrefixes.includes(phonePrefix) : code === fields.providerCode,
  );
  const { numberFormat } = provider ?? providers[0];
  const customerNumber = parseCustomerNumber(fields.numberText, numberFormat);
  const secondaryId = provider?.hasSecondaryId
    ? parseCustomerNumber(fields.secondaryIdText, SECONDARY_ID_FORMAT)
    : null;
  const isSecondaryIdMissing = provider?.hasSecondaryId && !secondaryId;

  const getNumberError = () => {
    if (isProviderAutomatic && phonePrefix && !provider) return t("bills.form.unknownOperator");
    return shouldShowErrors && !customerNumber ? describeNumberRule(t, numberFormat) : undefined;
  };

  /** Returns the account, or shows the fields' errors and returns null. */
  const validateAccount = () => {
    const isValid = provider && customerNumber && !isSecondaryIdMissing;
    setShouldShowErrors(!isValid);
    return isValid ? { provider, customerNumber, secondaryId } : null;
  };

  return {
    fields,
    updateFields: (changes) => setFields((current) => ({ ...current, ...changes })),
    provider,
    isProviderAutomatic,
    numberFormat,
    numberError: getNumberError(),
    secondaryIdError: shouldShowErrors && isSecondaryIdMissing ? t("bills.form.secondaryIdRule") : undefined,
    validateAccount,
  };
};

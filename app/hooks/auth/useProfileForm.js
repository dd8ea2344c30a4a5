import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../useErrorMessage";
import { useUpdateProfile } from "./useUpdateProfile";

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

const validateProfile = ({ name, email }) => ({
  name: name ? null : "auth.profile.nameRequired",
  email: !email || EMAIL_PATTERN.test(email) ? null : "auth.profile.emailInvalid",
});

/** The state of ProfileFields. `onSaved` receives the saved user. */
export const useProfileForm = ({ user, onSaved }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const updateProfile = useUpdateProfile();
  const [edits, setEdits] = useState({});
  const [errorKeys, setErrorKeys] = useState({});
  const values = { name: user?.name ?? "", email: user?.email ?? "", ...edits };

  const setValue = (field, value) => {
    setEdits((current) => ({ ...current, [field]: value }));
    setErrorKeys((current) => ({ ...current, [field]: null }));
  };

  const submitProfile = () => {
    const profile = { name: values.name.trim().replace(/\s+/g, " "), email: values.email.trim() || null };
    const nextErrorKeys = validateProfile(profile);
    setErrorKeys(nextErrorKeys);
    if (!nextErrorKeys.name && !nextErrorKeys.email) updateProfile.mutate(profile, { onSuccess: onSaved });
  };

  return {
    values,
    setValue,
    submitProfile,
    isPending: updateProfile.isPending,
    errors: {
      name: errorKeys.name && t(errorKeys.name),
      email: errorKeys.email && t(errorKeys.email),
      form: updateProfile.error && getErrorMessage(updateProfile.error),
    },
  };
};

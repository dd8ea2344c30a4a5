import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { MAX_NAME_LENGTH } from "../../constants/names";
import { Notice, TextField } from "../ui";

const MAX_EMAIL_LENGTH = 254;

/** The name and email fields of `form`, which comes from useProfileForm. */
const ProfileFields = ({ form }) => {
  const { t } = useTranslation();
  const emailRef = useRef(null);

  return (
    <>
      <TextField
        label={t("auth.profile.name")}
        hint={t("auth.profile.nameHint")}
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(name) => form.setValue("name", name)}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current.focus()}
      />
      <TextField
        ref={emailRef}
        label={t("auth.profile.email")}
        hint={t("auth.profile.emailHint")}
        value={form.values.email}
        error={form.errors.email}
        onChangeText={(email) => form.setValue("email", email)}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submitProfile}
      />
      {form.errors.form && <Notice tone="error" message={form.errors.form} />}
    </>
  );
};

export default ProfileFields;

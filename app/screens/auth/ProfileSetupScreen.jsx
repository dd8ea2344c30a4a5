import { useTranslation } from "react-i18next";

import ProfileFields from "../../components/auth/ProfileFields";
import StepHeading from "../../components/auth/StepHeading";
import { Button, Screen } from "../../components/ui";
import { useCompleteProfileSetup } from "../../hooks/auth/useCompleteProfileSetup";
import { useCurrentUser } from "../../hooks/auth/useCurrentUser";
import { useProfileForm } from "../../hooks/auth/useProfileForm";
import { useConfirmSignOut } from "../../hooks/useConfirmSignOut";

const ProfileSetupScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const completeProfileSetup = useCompleteProfileSetup();
  const confirmSignOut = useConfirmSignOut();
  const form = useProfileForm({
    user: useCurrentUser().data,
    onSaved: (user) => (user.hasPin ? completeProfileSetup() : navigation.navigate("PinSetup")),
  });

  const footer = <Button title={t("common.continue")} isLoading={form.isPending} onPress={form.submitProfile} />;

  return (
    <Screen leading="back" onBack={confirmSignOut} isScrollable footer={footer}>
      <StepHeading illustration="celebration" title={t("auth.profile.title")}>
        {t("auth.profile.message")}
      </StepHeading>
      <ProfileFields form={form} />
    </Screen>
  );
};

export default ProfileSetupScreen;

import { requestCode } from "../../api/generated/operations";
import { useCodeRequestStore } from "../../stores/codeRequestStore";
import { useLanguage } from "../useLanguage";
import { useSingleMutation } from "../useSingleMutation";

const requestCodeUnlessRecent = async (phone, language) => {
  const lastRequest = useCodeRequestStore.getState();
  if (lastRequest.phone === phone && Date.now() < lastRequest.resendAt) return;
  const { resendInSeconds } = await requestCode({ body: { phone, language } });
  useCodeRequestStore.setState({
    phone,
    resendAt: Date.now() + resendInSeconds * 1000,
    resendDelaySeconds: resendInSeconds,
  });
};

/** Sends a sign-in code. Within the resend delay it succeeds without an SMS, because the last code is still valid. */
export const useRequestCode = () => {
  const { language } = useLanguage();
  return useSingleMutation({ mutationFn: (phone) => requestCodeUnlessRecent(phone, language) });
};

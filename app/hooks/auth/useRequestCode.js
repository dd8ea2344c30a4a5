import { requestCode } from "../../api/generated/operations";
import { useCodeRequestStore } from "../../stores/codeRequestStore";
import { useSingleMutation } from "../useSingleMutation";

export const RESEND_DELAY_SECONDS = 60;

const requestCodeUnlessRecent = async (phone) => {
  const lastRequest = useCodeRequestStore.getState();
  if (lastRequest.phone === phone && Date.now() < lastRequest.resendAt) return;
  await requestCode({ body: { phone } });
  useCodeRequestStore.setState({ phone, resendAt: Date.now() + RESEND_DELAY_SECONDS * 1000 });
};

/** Sends a sign-in code. Within the resend delay it succeeds without an SMS, because the last code is still valid. */
export const useRequestCode = () => useSingleMutation({ mutationFn: requestCodeUnlessRecent });

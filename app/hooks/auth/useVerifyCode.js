import { verifyCode } from "../../api/generated/operations";
import { startSession } from "../../stores/sessionLifecycle";
import { useServices } from "../useServices";
import { useSingleMutation } from "../useSingleMutation";

export const useVerifyCode = () => {
  const { secureStore } = useServices();
  return useSingleMutation({
    mutationFn: async ({ phone, code }) => {
      const { token, isNew } = await verifyCode({ body: { phone, code } });
      await startSession(secureStore, { token, needsProfileSetup: isNew });
    },
  });
};

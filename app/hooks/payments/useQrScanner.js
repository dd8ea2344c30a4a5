import { useRef, useState } from "react";

import { CLIENT_ERROR_CODES } from "../../api/ApiError";
import { createQrInquiry } from "../../api/generated/operations";
import { triggerHaptic } from "../../utils/haptics";
import { useIsOffline } from "../useIsOffline";
import { useServices } from "../useServices";
import { useSingleMutation } from "../useSingleMutation";

/** `onPayable({ payload, inquiry })` receives a code that Serba can pay. Any other code sets `error`. */
export const useQrScanner = ({ onPayable }) => {
  const { camera } = useServices();
  const isOffline = useIsOffline();
  const [error, setError] = useState(null);
  const lastPayloadRef = useRef(null);

  const reportError = (scanError) => {
    triggerHaptic("error");
    setError(scanError);
  };

  const inquiry = useSingleMutation({
    mutationFn: (payload) => createQrInquiry({ body: { payload } }),
    onMutate: (payload) => {
      lastPayloadRef.current = payload;
      setError(null);
    },
    onSuccess: (result, payload) => {
      if (result.isPayable) {
        triggerHaptic("selection");
        onPayable({ payload, inquiry: result });
      } else {
        reportError({ code: "qr_merchant_unknown", details: result });
      }
    },
    onError: reportError,
  });

  // The camera reports a code in every frame.
  const scanFrame = (payload) => {
    if (!isOffline && payload !== lastPayloadRef.current) inquiry.mutate(payload);
  };

  const scanGalleryImage = async () => {
    const image = await camera.scanGalleryImage().catch(() => ({ payload: null }));
    if (image?.payload) inquiry.mutate(image.payload);
    else if (image) reportError({ code: CLIENT_ERROR_CODES.qrNotInImage });
  };

  const scanAgain = () => {
    lastPayloadRef.current = null;
    setError(null);
  };

  return { error, isPending: inquiry.isPending, scanFrame, scanGalleryImage, scanAgain };
};

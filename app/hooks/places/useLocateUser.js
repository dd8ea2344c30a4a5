import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ApiError } from "../../api/ApiError";
import { showToast } from "../../stores/toastStore";
import { useErrorMessage } from "../useErrorMessage";
import { useServices } from "../useServices";
import { createPositionQuery } from "./useCurrentPosition";
import { useLocationPermission } from "./useLocationPermission";
import { createPlaceAtQuery } from "./usePlaceAt";

/** `locateUser()` asks for the permission if needed, then calls `onLocated` with the place at the device's position. */
export const useLocateUser = (onLocated) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { requestPermission } = useLocationPermission();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const position = await queryClient.fetchQuery({ ...createPositionQuery(location), staleTime: 0 });
      return queryClient.fetchQuery(createPlaceAtQuery(position));
    },
    onError: (error) =>
      showToast({
        tone: "error",
        message: error instanceof ApiError ? getErrorMessage(error) : t("places.positionUnavailable"),
      }),
  });

  const locateUser = async () => {
    // Callbacks passed to `mutate` are dropped if the screen closes before the position arrives.
    if (await requestPermission()) mutate(undefined, { onSuccess: (place) => onLocated(place) });
  };

  return { locateUser, isLocating: isPending };
};

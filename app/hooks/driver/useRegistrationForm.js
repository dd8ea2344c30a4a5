import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { registerVehicle } from "../../api/generated/operations";
import { triggerHaptic } from "../../utils/haptics";
import { parsePlate } from "../../utils/plates";
import { useErrorMessage } from "../useErrorMessage";
import { useSingleMutation } from "../useSingleMutation";
import { DRIVER_KEY, mergeLatestJob, refetchDriver } from "./driverCache";

const FIELDS_BY_ERROR_CODE = { invalid_plate: "plate", invalid_image: "photo", payload_too_large: "photo" };

const validateRegistration = ({ model, plate, photo }, t) => ({
  model: model.trim() ? undefined : t("driver.registration.modelRequired"),
  plate: parsePlate(plate) ? undefined : t("errors.invalid_plate"),
  photo: photo ? undefined : t("driver.registration.photoRequired"),
});

/** `initialValues` is `{vehicle, model?, plate?}`; a rejected registration supplies all three. */
export const useRegistrationForm = (initialValues) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const queryClient = useQueryClient();
  const [values, setValues] = useState({ model: "", plate: "", photo: null, ...initialValues });
  const [errors, setErrors] = useState({});
  const [isEdited, setIsEdited] = useState(false);

  const mutation = useSingleMutation({
    mutationFn: ({ vehicle, model, plate, photo }) =>
      registerVehicle({ body: { vehicle, model: model.trim(), plate: parsePlate(plate), licencePhoto: photo.file } }),
    onSuccess: (driver) => {
      triggerHaptic("success");
      queryClient.setQueryData(DRIVER_KEY, mergeLatestJob(queryClient, driver));
    },
    onError: (error) => {
      setErrors({ [FIELDS_BY_ERROR_CODE[error.code] ?? "form"]: getErrorMessage(error) });
      refetchDriver(queryClient);
    },
  });

  const setField = (name, value) => {
    setValues((currentValues) => ({ ...currentValues, [name]: value }));
    setErrors((currentErrors) => ({ ...currentErrors, [name]: undefined }));
    if (name !== "vehicle") setIsEdited(true);
  };

  const submitRegistration = () => {
    const nextErrors = validateRegistration(values, t);
    setErrors(nextErrors);
    if (!Object.values(nextErrors).some(Boolean)) mutation.mutate(values);
  };

  return { values, errors, isEdited, isPending: mutation.isPending, setField, submitRegistration };
};

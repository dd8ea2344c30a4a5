import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { ApiError } from "../../api/ApiError";
import { setAvailability } from "../../api/generated/operations";
import { OWN_POSITION_KEY, setDriverPosition } from "../../stores/driverPositionStore";
import { triggerHaptic } from "../../utils/haptics";
import { useLocationPermission } from "../places/useLocationPermission";
import { useServices } from "../useServices";
import { useSingleMutation } from "../useSingleMutation";
import { DRIVER_KEY, mergeLatestJob, refetchDriver } from "./driverCache";

const useAvailabilityMutation = () => {
  const queryClient = useQueryClient();
  const { location } = useServices();
  const { requestPermission } = useLocationPermission();

  const readCoordinates = async () => {
    const position = (await requestPermission()) && (await location.getPosition().catch(() => null));
    if (!position) throw new ApiError({ code: "location_required" });
    setDriverPosition(OWN_POSITION_KEY, position);
    return { lat: position.lat, lng: position.lng };
  };

  return useSingleMutation({
    mutationFn: async (body) => setAvailability({ body: { ...body, ...(body.online && (await readCoordinates())) } }),
    onSuccess: (driver) => {
      triggerHaptic("success");
      queryClient.setQueryData(DRIVER_KEY, mergeLatestJob(queryClient, driver));
    },
    onError: () => {
      refetchDriver(queryClient);
    },
  });
};

const isApplied = ({ online, vehicle, services }, driver) => {
  if (!online) return !driver.online;
  const hasSameServices =
    services.length === driver.services.length && services.every((service) => driver.services.includes(service));
  return driver.online && driver.vehicle === vehicle && hasSameServices;
};

/** The vehicle and services that the driver works with. While offline, a choice is kept until going online. */
export const useAvailability = (driver) => {
  const mutation = useAvailabilityMutation();
  const [draft, setDraft] = useState(null);
  const selection = driver.online || !draft ? driver : draft;
  const approvedVehicles = driver.vehicles.filter(({ approval }) => approval === "approved");
  const registration = approvedVehicles.find(({ vehicle }) => vehicle === selection.vehicle) ?? approvedVehicles[0];
  const allowedServices = registration?.services ?? [];
  const chosenServices = allowedServices.filter((service) => selection.services.includes(service));
  const services = chosenServices.length > 0 ? chosenServices : allowedServices;
  const vehicle = registration?.vehicle;

  const submitAvailability = (body) => mutation.mutate(body, { onSuccess: () => setDraft(null) });
  const changeSelection = (changes) => {
    const nextSelection = { vehicle, services, ...changes };
    if (driver.online) submitAvailability({ online: true, ...nextSelection });
    else setDraft(nextSelection);
  };

  return {
    vehicle,
    services,
    allowedServices,
    canGoOnline: Boolean(registration) && !driver.isSuspended,
    isPending: mutation.isPending,
    // A request whose response was lost may have been applied, which the refetched driver shows.
    error: mutation.error && !isApplied(mutation.variables, driver) ? mutation.error : null,
    setOnline: (online) => submitAvailability(online ? { online, vehicle, services } : { online }),
    selectVehicle: (choice) => changeSelection({ vehicle: choice.vehicle, services: choice.services }),
    setServiceAccepted: (service, isAccepted) =>
      changeSelection({
        services: isAccepted ? [...services, service] : services.filter((other) => other !== service),
      }),
  };
};

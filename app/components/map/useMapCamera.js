import { useEffect, useEffectEvent, useRef, useState } from "react";

import { getDriverPosition, useDriverPositionStore } from "../../stores/driverPositionStore";
import { fitCamera, isLocationVisible } from "./camera";

/**
 * Keeps the subject, the route and the driver inside `padding`. A gesture suspends this until `subjectLocations`
 * change or `recenterCamera` is called. Driver positions are read outside rendering, so they re-render nothing.
 */
export const useMapCamera = ({ subjectLocations, routeLocations, positionKey, defaultLocation, viewport, padding }) => {
  const subjectKey = subjectLocations.map(({ lat, lng }) => `${lat},${lng}`).join(";");
  const getFittedCamera = () => {
    const locations = [...subjectLocations, ...(routeLocations ?? []), getDriverPosition(positionKey)].filter(Boolean);
    return fitCamera({ locations: locations.length > 0 ? locations : [defaultLocation], viewport, padding });
  };
  const [initialCamera] = useState(getFittedCamera);
  const surfaceRef = useRef(null);
  const cameraRef = useRef(initialCamera);
  const isFollowingRef = useRef(true);

  const recenterCamera = () => {
    const camera = getFittedCamera();
    const isUnchanged = isFollowingRef.current && JSON.stringify(camera) === JSON.stringify(cameraRef.current);
    isFollowingRef.current = true;
    cameraRef.current = camera;
    if (!isUnchanged) {
      surfaceRef.current.moveCamera(camera);
    }
  };
  const handleSubjectChange = useEffectEvent(() => recenterCamera());
  const handleLayoutChange = useEffectEvent(() => isFollowingRef.current && recenterCamera());
  const handleDriverMove = useEffectEvent(() => {
    const location = getDriverPosition(positionKey);
    const camera = cameraRef.current;
    if (location && isFollowingRef.current && !isLocationVisible({ location, camera, viewport, padding })) {
      recenterCamera();
    }
  });

  useEffect(() => {
    handleSubjectChange();
  }, [subjectKey, positionKey]);
  useEffect(() => {
    handleLayoutChange();
  }, [routeLocations, viewport, padding]);
  useEffect(() => useDriverPositionStore.subscribe(() => handleDriverMove()), []);

  const stopFollowing = () => {
    isFollowingRef.current = false;
  };

  return { surfaceRef, initialCamera, recenterCamera, stopFollowing };
};

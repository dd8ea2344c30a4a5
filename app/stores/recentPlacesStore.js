import { getDistanceMeters } from "../utils/geometry";
import { createUserStore } from "./createUserStore";

const MAX_RECENT_PLACES = 8;
const SAME_PLACE_DISTANCE_METERS = 100;

const isSamePlace = (first, second) =>
  first.name === second.name && getDistanceMeters(first, second) < SAME_PLACE_DISTANCE_METERS;

export const useRecentPlacesStore = createUserStore(
  (set) => ({
    places: [],
    addPlace: ({ name, address, lat, lng }) =>
      set(({ places }) => {
        const place = { name, address, lat, lng };
        return { places: [place, ...places.filter((other) => !isSamePlace(other, place))].slice(0, MAX_RECENT_PLACES) };
      }),
    clearPlaces: () => set({ places: [] }),
  }),
  { name: "recentPlaces" },
);

import i18n from "../../../locales";

const MANEUVERS_BY_TYPE = { depart: "depart", arrive: "arrive", roundabout: "roundabout", rotary: "roundabout" };
const MANEUVERS_BY_MODIFIER = {
  left: "left",
  "sharp left": "left",
  "slight left": "keepLeft",
  right: "right",
  "sharp right": "right",
  "slight right": "keepRight",
  uturn: "uturn",
};

/** Returns the maneuver and the instruction of a step of the routing engine. */
export const describeRouteStep = ({ maneuverType, maneuverModifier, streetName }) => {
  const maneuver = MANEUVERS_BY_TYPE[maneuverType] ?? MANEUVERS_BY_MODIFIER[maneuverModifier] ?? "straight";
  const action = i18n.t(`driver.route.maneuvers.${maneuver}`);
  const hasStreet = Boolean(streetName) && maneuver !== "arrive";
  const values = { action, streetName: streetName.replace(/^Jalan /, "Jl.\u00A0"), context: maneuver };
  return { maneuver, instruction: hasStreet ? i18n.t("driver.route.onStreet", values) : action };
};

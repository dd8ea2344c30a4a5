export const VEHICLES = ["motorcycle", "car"];

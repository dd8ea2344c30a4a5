/** `color` is a theme token for the service's share of the chart. */
export const SPENDING_SERVICES = {
  ride: { icon: "navigate", tone: "ride", color: "error" },
  food: { icon: "restaurant", tone: "food", color: "brand" },
  courier: { icon: "cube", tone: "courier", color: "success" },
  bill: { icon: "receipt", tone: "driver", color: "driverText" },
  qr_payment: { icon: "qr-code", tone: "dramas", color: "dramasText" },
};

import { randomInt } from "node:crypto";

/** The fake biller decides by `suffix`. The other digits are random, because a number is paid once in 2 minutes. */
export const createCustomerNumber = (length, suffix = "7890") =>
  `${randomInt(10 ** (length - 5), 10 ** (length - 4))}${suffix}`;

export const buyElectricityToken = (user, { suffix, productCode = "pln_prepaid_100" } = {}) =>
  user.api.post("/bills/payments", {
    category: "electricity",
    customerNumber: createCustomerNumber(11, suffix),
    productCode,
    pin: user.pin,
  });

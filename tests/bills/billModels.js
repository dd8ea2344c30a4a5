import { buildModel } from "../support";

const buildProvider = (fields) => buildModel("BillProviderResponse", fields);

const buildOperator = (code, name, phonePrefixes) =>
  buildProvider({
    code,
    name,
    phonePrefixes,
    category: "mobile_credit",
    isPrepaid: true,
    numberFormat: { type: "phone", minLength: 10, maxLength: 13 },
  });

const TOKEN_PROVIDER = buildProvider({
  code: "pln_prepaid",
  category: "electricity",
  isPrepaid: true,
  tokenType: "electricity_token",
  numberFormat: { type: "meter", minLength: 11, maxLength: 12 },
});

export const GAS_PROVIDER = buildProvider({
  code: "pgn",
  name: "PGN",
  category: "gas",
  numberFormat: { type: "customer", minLength: 8, maxLength: 12 },
});

export const PROVIDERS = [
  buildOperator("telkomsel", "Telkomsel", ["0812"]),
  buildOperator("xl", "XL", ["0817"]),
  TOKEN_PROVIDER,
  GAS_PROVIDER,
];

export const buildPayment = (fields) =>
  buildModel("BillPaymentResponse", {
    id: "6f1c1a52-6f0e-4c55-9d0c-0d1f4f7f8a10",
    provider: TOKEN_PROVIDER,
    category: "electricity",
    customerNumber: "14235567890",
    reference: "7K2M94XD0A1B",
    amount: 100_000,
    adminFee: 2_500,
    total: 102_500,
    ...fields,
  });

// Generated from server/openapi.json by `npm run generate`. Do not edit.
import { sendRequest } from "../client";

/** @typedef {import("./schema").operations} Operations */

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["getProfile"]["responses"][200]["content"]["application/json"]>}
 */
export const getProfile = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/me`, signal });

/**
 * @param {{ body: NonNullable<Operations["updateProfile"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["updateProfile"]["responses"][200]["content"]["application/json"]>}
 */
export const updateProfile = ({ body, signal } = {}) =>
  sendRequest({ method: "patch", url: `/me`, data: body, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["listAddresses"]["responses"][200]["content"]["application/json"]>}
 */
export const listAddresses = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/me/addresses`, signal });

/**
 * @param {{ body: NonNullable<Operations["createAddress"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createAddress"]["responses"][201]["content"]["application/json"]>}
 */
export const createAddress = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/me/addresses`, data: body, signal });

/**
 * @param {{ addressId: NonNullable<Operations["updateAddress"]["parameters"]["path"]>["address_id"], body: NonNullable<Operations["updateAddress"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["updateAddress"]["responses"][200]["content"]["application/json"]>}
 */
export const updateAddress = ({ addressId, body, signal } = {}) =>
  sendRequest({ method: "put", url: `/me/addresses/${encodeURIComponent(addressId)}`, data: body, signal });

/**
 * @param {{ addressId: NonNullable<Operations["deleteAddress"]["parameters"]["path"]>["address_id"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const deleteAddress = ({ addressId, signal } = {}) =>
  sendRequest({ method: "delete", url: `/me/addresses/${encodeURIComponent(addressId)}`, signal });

/**
 * @param {{ body: NonNullable<Operations["requestCode"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["requestCode"]["responses"][200]["content"]["application/json"]>}
 */
export const requestCode = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/auth/code`, data: body, signal });

/**
 * @param {{ body: NonNullable<Operations["verifyCode"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["verifyCode"]["responses"][200]["content"]["application/json"]>}
 */
export const verifyCode = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/auth/verify`, data: body, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const signOut = ({ signal } = {}) =>
  sendRequest({ method: "post", url: `/auth/logout`, signal });

/**
 * @param {{ key: NonNullable<Operations["getStoredResponse"]["parameters"]["path"]>["key"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["getStoredResponse"]["responses"][200]["content"]["application/json"]>}
 */
export const getStoredResponse = ({ key, signal } = {}) =>
  sendRequest({ method: "get", url: `/idempotency-keys/${encodeURIComponent(key)}`, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["listBillProviders"]["responses"][200]["content"]["application/json"]>}
 */
export const listBillProviders = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/bills/providers`, signal });

/**
 * @param {{ category: NonNullable<Operations["listBillProducts"]["parameters"]["query"]>["category"], providerCode?: NonNullable<Operations["listBillProducts"]["parameters"]["query"]>["providerCode"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["listBillProducts"]["responses"][200]["content"]["application/json"]>}
 */
export const listBillProducts = ({ category, providerCode, signal } = {}) =>
  sendRequest({ method: "get", url: `/bills/products`, params: { "category": category, "providerCode": providerCode }, signal });

/**
 * @param {{ body: NonNullable<Operations["lookUpBillAccount"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["lookUpBillAccount"]["responses"][200]["content"]["application/json"]>}
 */
export const lookUpBillAccount = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/bills/account-lookups`, data: body, signal });

/**
 * @param {{ body: NonNullable<Operations["createBillInquiry"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createBillInquiry"]["responses"][201]["content"]["application/json"]>}
 */
export const createBillInquiry = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/bills/inquiries`, data: body, signal });

/**
 * @param {{ idempotencyKey: NonNullable<Operations["createBillPayment"]["parameters"]["header"]>["Idempotency-Key"], body: NonNullable<Operations["createBillPayment"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createBillPayment"]["responses"][201]["content"]["application/json"]>}
 */
export const createBillPayment = ({ idempotencyKey, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/bills/payments`, headers: { "Idempotency-Key": idempotencyKey }, data: body, signal });

/**
 * @param {{ cursor?: NonNullable<Operations["listBillPayments"]["parameters"]["query"]>["cursor"], limit?: NonNullable<Operations["listBillPayments"]["parameters"]["query"]>["limit"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["listBillPayments"]["responses"][200]["content"]["application/json"]>}
 */
export const listBillPayments = ({ cursor, limit, signal } = {}) =>
  sendRequest({ method: "get", url: `/bills/payments`, params: { "cursor": cursor, "limit": limit }, signal });

/**
 * @param {{ paymentId: NonNullable<Operations["getBillPayment"]["parameters"]["path"]>["payment_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["getBillPayment"]["responses"][200]["content"]["application/json"]>}
 */
export const getBillPayment = ({ paymentId, signal } = {}) =>
  sendRequest({ method: "get", url: `/bills/payments/${encodeURIComponent(paymentId)}`, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["listSavedBills"]["responses"][200]["content"]["application/json"]>}
 */
export const listSavedBills = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/bills/saved`, signal });

/**
 * @param {{ body: NonNullable<Operations["saveBill"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["saveBill"]["responses"][200]["content"]["application/json"]>}
 */
export const saveBill = ({ body, signal } = {}) =>
  sendRequest({ method: "put", url: `/bills/saved`, data: body, signal });

/**
 * @param {{ savedBillId: NonNullable<Operations["deleteSavedBill"]["parameters"]["path"]>["saved_bill_id"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const deleteSavedBill = ({ savedBillId, signal } = {}) =>
  sendRequest({ method: "delete", url: `/bills/saved/${encodeURIComponent(savedBillId)}`, signal });

/**
 * @param {{ cursor?: NonNullable<Operations["listTitles"]["parameters"]["query"]>["cursor"], limit?: NonNullable<Operations["listTitles"]["parameters"]["query"]>["limit"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["listTitles"]["responses"][200]["content"]["application/json"]>}
 */
export const listTitles = ({ cursor, limit, signal } = {}) =>
  sendRequest({ method: "get", url: `/titles`, params: { "cursor": cursor, "limit": limit }, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["getTitleHighlights"]["responses"][200]["content"]["application/json"]>}
 */
export const getTitleHighlights = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/titles/highlights`, signal });

/**
 * @param {{ titleId: NonNullable<Operations["getTitle"]["parameters"]["path"]>["title_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["getTitle"]["responses"][200]["content"]["application/json"]>}
 */
export const getTitle = ({ titleId, signal } = {}) =>
  sendRequest({ method: "get", url: `/titles/${encodeURIComponent(titleId)}`, signal });

/**
 * @param {{ titleId: NonNullable<Operations["saveWatchProgress"]["parameters"]["path"]>["title_id"], body: NonNullable<Operations["saveWatchProgress"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const saveWatchProgress = ({ titleId, body, signal } = {}) =>
  sendRequest({ method: "put", url: `/titles/${encodeURIComponent(titleId)}/progress`, data: body, signal });

/**
 * @param {{ query: NonNullable<Operations["searchPlaces"]["parameters"]["query"]>["query"], lat?: NonNullable<Operations["searchPlaces"]["parameters"]["query"]>["lat"], lng?: NonNullable<Operations["searchPlaces"]["parameters"]["query"]>["lng"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["searchPlaces"]["responses"][200]["content"]["application/json"]>}
 */
export const searchPlaces = ({ query, lat, lng, signal } = {}) =>
  sendRequest({ method: "get", url: `/places`, params: { "query": query, "lat": lat, "lng": lng }, signal });

/**
 * @param {{ lat: NonNullable<Operations["reverseGeocode"]["parameters"]["query"]>["lat"], lng: NonNullable<Operations["reverseGeocode"]["parameters"]["query"]>["lng"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["reverseGeocode"]["responses"][200]["content"]["application/json"]>}
 */
export const reverseGeocode = ({ lat, lng, signal } = {}) =>
  sendRequest({ method: "get", url: `/places/reverse`, params: { "lat": lat, "lng": lng }, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["getMapManifest"]["responses"][200]["content"]["application/json"]>}
 */
export const getMapManifest = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/map/manifest`, signal });

/**
 * @param {{ z: NonNullable<Operations["getMapTile"]["parameters"]["path"]>["z"], x: NonNullable<Operations["getMapTile"]["parameters"]["path"]>["x"], y: NonNullable<Operations["getMapTile"]["parameters"]["path"]>["y"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const getMapTile = ({ z, x, y, signal } = {}) =>
  sendRequest({ method: "get", url: `/map/tiles/${encodeURIComponent(z)}/${encodeURIComponent(x)}/${encodeURIComponent(y)}.png`, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["getHealth"]["responses"][200]["content"]["application/json"]>}
 */
export const getHealth = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/health`, signal });

/**
 * @param {{ body: NonNullable<Operations["registerPushToken"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const registerPushToken = ({ body, signal } = {}) =>
  sendRequest({ method: "put", url: `/me/push-token`, data: body, signal });

/**
 * @param {{ date?: NonNullable<Operations["listPromos"]["parameters"]["query"]>["date"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["listPromos"]["responses"][200]["content"]["application/json"]>}
 */
export const listPromos = ({ date, signal } = {}) =>
  sendRequest({ method: "get", url: `/promos`, params: { "date": date }, signal });

/**
 * @param {{ service: NonNullable<Operations["rankPromos"]["parameters"]["query"]>["service"], total: NonNullable<Operations["rankPromos"]["parameters"]["query"]>["total"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["rankPromos"]["responses"][200]["content"]["application/json"]>}
 */
export const rankPromos = ({ service, total, signal } = {}) =>
  sendRequest({ method: "get", url: `/promos/offers`, params: { "service": service, "total": total }, signal });

/**
 * @param {{ code: NonNullable<Operations["getPromoDiscount"]["parameters"]["query"]>["code"], service: NonNullable<Operations["getPromoDiscount"]["parameters"]["query"]>["service"], total: NonNullable<Operations["getPromoDiscount"]["parameters"]["query"]>["total"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["getPromoDiscount"]["responses"][200]["content"]["application/json"]>}
 */
export const getPromoDiscount = ({ code, service, total, signal } = {}) =>
  sendRequest({ method: "get", url: `/promos/discount`, params: { "code": code, "service": service, "total": total }, signal });

/**
 * @param {{ lat: NonNullable<Operations["listRestaurants"]["parameters"]["query"]>["lat"], lng: NonNullable<Operations["listRestaurants"]["parameters"]["query"]>["lng"], query?: NonNullable<Operations["listRestaurants"]["parameters"]["query"]>["query"], cuisine?: NonNullable<Operations["listRestaurants"]["parameters"]["query"]>["cuisine"], cursor?: NonNullable<Operations["listRestaurants"]["parameters"]["query"]>["cursor"], limit?: NonNullable<Operations["listRestaurants"]["parameters"]["query"]>["limit"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["listRestaurants"]["responses"][200]["content"]["application/json"]>}
 */
export const listRestaurants = ({ lat, lng, query, cuisine, cursor, limit, signal } = {}) =>
  sendRequest({ method: "get", url: `/restaurants`, params: { "lat": lat, "lng": lng, "query": query, "cuisine": cuisine, "cursor": cursor, "limit": limit }, signal });

/**
 * @param {{ restaurantId: NonNullable<Operations["getMenu"]["parameters"]["path"]>["restaurant_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["getMenu"]["responses"][200]["content"]["application/json"]>}
 */
export const getMenu = ({ restaurantId, signal } = {}) =>
  sendRequest({ method: "get", url: `/restaurants/${encodeURIComponent(restaurantId)}/menu`, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["getWallet"]["responses"][200]["content"]["application/json"]>}
 */
export const getWallet = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/wallet`, signal });

/**
 * @param {{ type?: NonNullable<Operations["listTransactions"]["parameters"]["query"]>["type"], cursor?: NonNullable<Operations["listTransactions"]["parameters"]["query"]>["cursor"], limit?: NonNullable<Operations["listTransactions"]["parameters"]["query"]>["limit"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["listTransactions"]["responses"][200]["content"]["application/json"]>}
 */
export const listTransactions = ({ type, cursor, limit, signal } = {}) =>
  sendRequest({ method: "get", url: `/wallet/transactions`, params: { "type": type, "cursor": cursor, "limit": limit }, signal });

/**
 * @param {{ transactionId: NonNullable<Operations["getTransaction"]["parameters"]["path"]>["transaction_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["getTransaction"]["responses"][200]["content"]["application/json"]>}
 */
export const getTransaction = ({ transactionId, signal } = {}) =>
  sendRequest({ method: "get", url: `/wallet/transactions/${encodeURIComponent(transactionId)}`, signal });

/**
 * @param {{ body: NonNullable<Operations["setPin"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const setPin = ({ body, signal } = {}) =>
  sendRequest({ method: "put", url: `/me/pin`, data: body, signal });

/**
 * @param {{ body: NonNullable<Operations["verifyPin"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const verifyPin = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/me/pin/verify`, data: body, signal });

/**
 * @param {{ body: NonNullable<Operations["resetPin"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const resetPin = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/me/pin/reset`, data: body, signal });

/**
 * @param {{ body: NonNullable<Operations["createBiometricCredential"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createBiometricCredential"]["responses"][200]["content"]["application/json"]>}
 */
export const createBiometricCredential = ({ body, signal } = {}) =>
  sendRequest({ method: "put", url: `/me/biometric-credential`, data: body, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const deleteBiometricCredential = ({ signal } = {}) =>
  sendRequest({ method: "delete", url: `/me/biometric-credential`, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["getTopupOptions"]["responses"][200]["content"]["application/json"]>}
 */
export const getTopupOptions = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/wallet/topup-options`, signal });

/**
 * @param {{ idempotencyKey: NonNullable<Operations["createTopup"]["parameters"]["header"]>["Idempotency-Key"], body: NonNullable<Operations["createTopup"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createTopup"]["responses"][201]["content"]["application/json"]>}
 */
export const createTopup = ({ idempotencyKey, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/wallet/topups`, headers: { "Idempotency-Key": idempotencyKey }, data: body, signal });

/**
 * @param {{ topupId: NonNullable<Operations["getTopup"]["parameters"]["path"]>["topup_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["getTopup"]["responses"][200]["content"]["application/json"]>}
 */
export const getTopup = ({ topupId, signal } = {}) =>
  sendRequest({ method: "get", url: `/wallet/topups/${encodeURIComponent(topupId)}`, signal });

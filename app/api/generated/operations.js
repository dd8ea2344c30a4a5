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
 * @param {{ orderId: NonNullable<Operations["listMessages"]["parameters"]["path"]>["order_id"], cursor?: NonNullable<Operations["listMessages"]["parameters"]["query"]>["cursor"], limit?: NonNullable<Operations["listMessages"]["parameters"]["query"]>["limit"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["listMessages"]["responses"][200]["content"]["application/json"]>}
 */
export const listMessages = ({ orderId, cursor, limit, signal } = {}) =>
  sendRequest({ method: "get", url: `/orders/${encodeURIComponent(orderId)}/messages`, params: { "cursor": cursor, "limit": limit }, signal });

/**
 * @param {{ orderId: NonNullable<Operations["sendMessage"]["parameters"]["path"]>["order_id"], body: NonNullable<Operations["sendMessage"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["sendMessage"]["responses"][201]["content"]["application/json"]>}
 */
export const sendMessage = ({ orderId, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/orders/${encodeURIComponent(orderId)}/messages`, data: body, signal });

/**
 * @param {{ orderId: NonNullable<Operations["markMessagesRead"]["parameters"]["path"]>["order_id"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const markMessagesRead = ({ orderId, signal } = {}) =>
  sendRequest({ method: "post", url: `/orders/${encodeURIComponent(orderId)}/messages/read`, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["exportData"]["responses"][200]["content"]["application/json"]>}
 */
export const exportData = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/me/export`, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["getDeletionStatus"]["responses"][200]["content"]["application/json"]>}
 */
export const getDeletionStatus = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/me/deletion-request`, signal });

/**
 * @param {{ body?: NonNullable<Operations["requestDeletion"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const requestDeletion = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/me/deletion-request`, data: body, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const cancelDeletion = ({ signal } = {}) =>
  sendRequest({ method: "delete", url: `/me/deletion-request`, signal });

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
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["getDriver"]["responses"][200]["content"]["application/json"]>}
 */
export const getDriver = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/driver`, signal });

/**
 * @param {{ body: object, signal?: AbortSignal }} request
 * @returns {Promise<Operations["registerVehicle"]["responses"][201]["content"]["application/json"]>}
 */
export const registerVehicle = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/driver/vehicles`, form: body, signal });

/**
 * @param {{ body: NonNullable<Operations["setAvailability"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["setAvailability"]["responses"][200]["content"]["application/json"]>}
 */
export const setAvailability = ({ body, signal } = {}) =>
  sendRequest({ method: "put", url: `/driver/availability`, data: body, signal });

/**
 * @param {{ body: NonNullable<Operations["sendDriverLocation"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const sendDriverLocation = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/driver/location`, data: body, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["getOffer"]["responses"][200]["content"]["application/json"]>}
 */
export const getOffer = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/driver/offer`, signal });

/**
 * @param {{ offerId: NonNullable<Operations["acceptOffer"]["parameters"]["path"]>["offer_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["acceptOffer"]["responses"][200]["content"]["application/json"]>}
 */
export const acceptOffer = ({ offerId, signal } = {}) =>
  sendRequest({ method: "post", url: `/driver/offers/${encodeURIComponent(offerId)}/accept`, signal });

/**
 * @param {{ offerId: NonNullable<Operations["declineOffer"]["parameters"]["path"]>["offer_id"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const declineOffer = ({ offerId, signal } = {}) =>
  sendRequest({ method: "post", url: `/driver/offers/${encodeURIComponent(offerId)}/decline`, signal });

/**
 * @param {{ orderId: NonNullable<Operations["setJobStatus"]["parameters"]["path"]>["order_id"], body: NonNullable<Operations["setJobStatus"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["setJobStatus"]["responses"][200]["content"]["application/json"]>}
 */
export const setJobStatus = ({ orderId, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/driver/orders/${encodeURIComponent(orderId)}/status`, data: body, signal });

/**
 * @param {{ orderId: NonNullable<Operations["cancelJob"]["parameters"]["path"]>["order_id"], body: NonNullable<Operations["cancelJob"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const cancelJob = ({ orderId, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/driver/orders/${encodeURIComponent(orderId)}/cancel`, data: body, signal });

/**
 * @param {{ orderId: NonNullable<Operations["reportNoShow"]["parameters"]["path"]>["order_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["reportNoShow"]["responses"][200]["content"]["application/json"]>}
 */
export const reportNoShow = ({ orderId, signal } = {}) =>
  sendRequest({ method: "post", url: `/driver/orders/${encodeURIComponent(orderId)}/no-show`, signal });

/**
 * @param {{ orderId: NonNullable<Operations["reportJobProblem"]["parameters"]["path"]>["order_id"], body: NonNullable<Operations["reportJobProblem"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["reportJobProblem"]["responses"][200]["content"]["application/json"]>}
 */
export const reportJobProblem = ({ orderId, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/driver/orders/${encodeURIComponent(orderId)}/problem`, data: body, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["getEarnings"]["responses"][200]["content"]["application/json"]>}
 */
export const getEarnings = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/driver/earnings`, signal });

/**
 * @param {{ cursor?: NonNullable<Operations["listJobEarnings"]["parameters"]["query"]>["cursor"], limit?: NonNullable<Operations["listJobEarnings"]["parameters"]["query"]>["limit"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["listJobEarnings"]["responses"][200]["content"]["application/json"]>}
 */
export const listJobEarnings = ({ cursor, limit, signal } = {}) =>
  sendRequest({ method: "get", url: `/driver/earnings/jobs`, params: { "cursor": cursor, "limit": limit }, signal });

/**
 * @param {{ body: NonNullable<Operations["createRideQuote"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createRideQuote"]["responses"][200]["content"]["application/json"]>}
 */
export const createRideQuote = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/quotes/ride`, data: body, signal });

/**
 * @param {{ body: NonNullable<Operations["createCourierQuote"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createCourierQuote"]["responses"][200]["content"]["application/json"]>}
 */
export const createCourierQuote = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/quotes/courier`, data: body, signal });

/**
 * @param {{ body: NonNullable<Operations["createFoodQuote"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createFoodQuote"]["responses"][200]["content"]["application/json"]>}
 */
export const createFoodQuote = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/quotes/food`, data: body, signal });

/**
 * @param {{ orderId: NonNullable<Operations["createDropoffQuote"]["parameters"]["path"]>["order_id"], body: NonNullable<Operations["createDropoffQuote"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createDropoffQuote"]["responses"][200]["content"]["application/json"]>}
 */
export const createDropoffQuote = ({ orderId, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/orders/${encodeURIComponent(orderId)}/dropoff-quotes`, data: body, signal });

/**
 * @param {{ idempotencyKey: NonNullable<Operations["createOrder"]["parameters"]["header"]>["Idempotency-Key"], body: NonNullable<Operations["createOrder"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createOrder"]["responses"][201]["content"]["application/json"]>}
 */
export const createOrder = ({ idempotencyKey, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/orders`, headers: { "Idempotency-Key": idempotencyKey }, data: body, signal });

/**
 * @param {{ state?: NonNullable<Operations["listOrders"]["parameters"]["query"]>["state"], kind?: NonNullable<Operations["listOrders"]["parameters"]["query"]>["kind"], cursor?: NonNullable<Operations["listOrders"]["parameters"]["query"]>["cursor"], limit?: NonNullable<Operations["listOrders"]["parameters"]["query"]>["limit"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["listOrders"]["responses"][200]["content"]["application/json"]>}
 */
export const listOrders = ({ state, kind, cursor, limit, signal } = {}) =>
  sendRequest({ method: "get", url: `/orders`, params: { "state": state, "kind": kind, "cursor": cursor, "limit": limit }, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["listFrequentDestinations"]["responses"][200]["content"]["application/json"]>}
 */
export const listFrequentDestinations = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/orders/frequent-destinations`, signal });

/**
 * @param {{ orderId: NonNullable<Operations["getOrder"]["parameters"]["path"]>["order_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["getOrder"]["responses"][200]["content"]["application/json"]>}
 */
export const getOrder = ({ orderId, signal } = {}) =>
  sendRequest({ method: "get", url: `/orders/${encodeURIComponent(orderId)}`, signal });

/**
 * @param {{ orderId: NonNullable<Operations["getOrderRoute"]["parameters"]["path"]>["order_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["getOrderRoute"]["responses"][200]["content"]["application/json"]>}
 */
export const getOrderRoute = ({ orderId, signal } = {}) =>
  sendRequest({ method: "get", url: `/orders/${encodeURIComponent(orderId)}/route`, signal });

/**
 * @param {{ orderId: NonNullable<Operations["cancelOrder"]["parameters"]["path"]>["order_id"], body?: NonNullable<Operations["cancelOrder"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["cancelOrder"]["responses"][200]["content"]["application/json"]>}
 */
export const cancelOrder = ({ orderId, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/orders/${encodeURIComponent(orderId)}/cancel`, data: body, signal });

/**
 * @param {{ orderId: NonNullable<Operations["changeDropoff"]["parameters"]["path"]>["order_id"], idempotencyKey: NonNullable<Operations["changeDropoff"]["parameters"]["header"]>["Idempotency-Key"], body: NonNullable<Operations["changeDropoff"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["changeDropoff"]["responses"][200]["content"]["application/json"]>}
 */
export const changeDropoff = ({ orderId, idempotencyKey, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/orders/${encodeURIComponent(orderId)}/dropoff`, headers: { "Idempotency-Key": idempotencyKey }, data: body, signal });

/**
 * @param {{ orderId: NonNullable<Operations["rateOrder"]["parameters"]["path"]>["order_id"], body: NonNullable<Operations["rateOrder"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["rateOrder"]["responses"][200]["content"]["application/json"]>}
 */
export const rateOrder = ({ orderId, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/orders/${encodeURIComponent(orderId)}/rating`, data: body, signal });

/**
 * @param {{ orderId: NonNullable<Operations["tipOrder"]["parameters"]["path"]>["order_id"], idempotencyKey: NonNullable<Operations["tipOrder"]["parameters"]["header"]>["Idempotency-Key"], body: NonNullable<Operations["tipOrder"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["tipOrder"]["responses"][200]["content"]["application/json"]>}
 */
export const tipOrder = ({ orderId, idempotencyKey, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/orders/${encodeURIComponent(orderId)}/tip`, headers: { "Idempotency-Key": idempotencyKey }, data: body, signal });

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
 * @returns {Promise<Operations["getEmergencyContact"]["responses"][200]["content"]["application/json"]>}
 */
export const getEmergencyContact = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/me/emergency-contact`, signal });

/**
 * @param {{ body: NonNullable<Operations["saveEmergencyContact"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["saveEmergencyContact"]["responses"][200]["content"]["application/json"]>}
 */
export const saveEmergencyContact = ({ body, signal } = {}) =>
  sendRequest({ method: "put", url: `/me/emergency-contact`, data: body, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const deleteEmergencyContact = ({ signal } = {}) =>
  sendRequest({ method: "delete", url: `/me/emergency-contact`, signal });

/**
 * @param {{ orderId: NonNullable<Operations["shareOrder"]["parameters"]["path"]>["order_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["shareOrder"]["responses"][200]["content"]["application/json"]>}
 */
export const shareOrder = ({ orderId, signal } = {}) =>
  sendRequest({ method: "put", url: `/orders/${encodeURIComponent(orderId)}/share-link`, signal });

/**
 * @param {{ orderId: NonNullable<Operations["revokeShareLink"]["parameters"]["path"]>["order_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["revokeShareLink"]["responses"][200]["content"]["application/json"]>}
 */
export const revokeShareLink = ({ orderId, signal } = {}) =>
  sendRequest({ method: "delete", url: `/orders/${encodeURIComponent(orderId)}/share-link`, signal });

/**
 * @param {{ orderId: NonNullable<Operations["raiseSafetyAlert"]["parameters"]["path"]>["order_id"], body: NonNullable<Operations["raiseSafetyAlert"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["raiseSafetyAlert"]["responses"][201]["content"]["application/json"]>}
 */
export const raiseSafetyAlert = ({ orderId, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/orders/${encodeURIComponent(orderId)}/safety-alerts`, data: body, signal });

/**
 * @param {{ month?: NonNullable<Operations["getSpendingSummary"]["parameters"]["query"]>["month"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["getSpendingSummary"]["responses"][200]["content"]["application/json"]>}
 */
export const getSpendingSummary = ({ month, signal } = {}) =>
  sendRequest({ method: "get", url: `/wallet/spending`, params: { "month": month }, signal });

/**
 * @param {{ subjectId: NonNullable<Operations["getSupportSubject"]["parameters"]["path"]>["subject_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["getSupportSubject"]["responses"][200]["content"]["application/json"]>}
 */
export const getSupportSubject = ({ subjectId, signal } = {}) =>
  sendRequest({ method: "get", url: `/support/subjects/${encodeURIComponent(subjectId)}`, signal });

/**
 * @param {{ idempotencyKey: NonNullable<Operations["createTicket"]["parameters"]["header"]>["Idempotency-Key"], body: NonNullable<Operations["createTicket"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createTicket"]["responses"][201]["content"]["application/json"]>}
 */
export const createTicket = ({ idempotencyKey, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/support/tickets`, headers: { "Idempotency-Key": idempotencyKey }, data: body, signal });

/**
 * @param {{ cursor?: NonNullable<Operations["listTickets"]["parameters"]["query"]>["cursor"], limit?: NonNullable<Operations["listTickets"]["parameters"]["query"]>["limit"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["listTickets"]["responses"][200]["content"]["application/json"]>}
 */
export const listTickets = ({ cursor, limit, signal } = {}) =>
  sendRequest({ method: "get", url: `/support/tickets`, params: { "cursor": cursor, "limit": limit }, signal });

/**
 * @param {{ ticketId: NonNullable<Operations["getTicket"]["parameters"]["path"]>["ticket_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["getTicket"]["responses"][200]["content"]["application/json"]>}
 */
export const getTicket = ({ ticketId, signal } = {}) =>
  sendRequest({ method: "get", url: `/support/tickets/${encodeURIComponent(ticketId)}`, signal });

/**
 * @param {{ ticketId: NonNullable<Operations["sendTicketMessage"]["parameters"]["path"]>["ticket_id"], idempotencyKey: NonNullable<Operations["sendTicketMessage"]["parameters"]["header"]>["Idempotency-Key"], body: NonNullable<Operations["sendTicketMessage"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["sendTicketMessage"]["responses"][201]["content"]["application/json"]>}
 */
export const sendTicketMessage = ({ ticketId, idempotencyKey, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/support/tickets/${encodeURIComponent(ticketId)}/messages`, headers: { "Idempotency-Key": idempotencyKey }, data: body, signal });

/**
 * @param {{ ticketId: NonNullable<Operations["markTicketRead"]["parameters"]["path"]>["ticket_id"], signal?: AbortSignal }} request
 * @returns {Promise<null>}
 */
export const markTicketRead = ({ ticketId, signal } = {}) =>
  sendRequest({ method: "post", url: `/support/tickets/${encodeURIComponent(ticketId)}/read`, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["getOwnQrCode"]["responses"][200]["content"]["application/json"]>}
 */
export const getOwnQrCode = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/wallet/qr-code`, signal });

/**
 * @param {{ body: NonNullable<Operations["createQrInquiry"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createQrInquiry"]["responses"][200]["content"]["application/json"]>}
 */
export const createQrInquiry = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/wallet/qr-inquiries`, data: body, signal });

/**
 * @param {{ idempotencyKey: NonNullable<Operations["createQrPayment"]["parameters"]["header"]>["Idempotency-Key"], body: NonNullable<Operations["createQrPayment"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createQrPayment"]["responses"][201]["content"]["application/json"]>}
 */
export const createQrPayment = ({ idempotencyKey, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/wallet/qr-payments`, headers: { "Idempotency-Key": idempotencyKey }, data: body, signal });

/**
 * @param {{ transactionId: NonNullable<Operations["getPaymentReceipt"]["parameters"]["path"]>["transaction_id"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["getPaymentReceipt"]["responses"][200]["content"]["application/json"]>}
 */
export const getPaymentReceipt = ({ transactionId, signal } = {}) =>
  sendRequest({ method: "get", url: `/wallet/transactions/${encodeURIComponent(transactionId)}/receipt`, signal });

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

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["getTransferLimits"]["responses"][200]["content"]["application/json"]>}
 */
export const getTransferLimits = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/wallet/transfer-limits`, signal });

/**
 * @param {{ body: NonNullable<Operations["lookUpRecipient"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["lookUpRecipient"]["responses"][200]["content"]["application/json"]>}
 */
export const lookUpRecipient = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/wallet/recipient-lookups`, data: body, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["listRecentRecipients"]["responses"][200]["content"]["application/json"]>}
 */
export const listRecentRecipients = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/wallet/recent-recipients`, signal });

/**
 * @param {{ idempotencyKey: NonNullable<Operations["createTransfer"]["parameters"]["header"]>["Idempotency-Key"], body: NonNullable<Operations["createTransfer"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createTransfer"]["responses"][201]["content"]["application/json"]>}
 */
export const createTransfer = ({ idempotencyKey, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/wallet/transfers`, headers: { "Idempotency-Key": idempotencyKey }, data: body, signal });

/**
 * @param {{ signal?: AbortSignal }} request
 * @returns {Promise<Operations["getWithdrawalOptions"]["responses"][200]["content"]["application/json"]>}
 */
export const getWithdrawalOptions = ({ signal } = {}) =>
  sendRequest({ method: "get", url: `/wallet/withdrawal-options`, signal });

/**
 * @param {{ body: NonNullable<Operations["inquireBankAccount"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["inquireBankAccount"]["responses"][200]["content"]["application/json"]>}
 */
export const inquireBankAccount = ({ body, signal } = {}) =>
  sendRequest({ method: "post", url: `/wallet/bank-account-inquiries`, data: body, signal });

/**
 * @param {{ idempotencyKey: NonNullable<Operations["createWithdrawal"]["parameters"]["header"]>["Idempotency-Key"], body: NonNullable<Operations["createWithdrawal"]["requestBody"]>["content"]["application/json"], signal?: AbortSignal }} request
 * @returns {Promise<Operations["createWithdrawal"]["responses"][201]["content"]["application/json"]>}
 */
export const createWithdrawal = ({ idempotencyKey, body, signal } = {}) =>
  sendRequest({ method: "post", url: `/wallet/withdrawals`, headers: { "Idempotency-Key": idempotencyKey }, data: body, signal });

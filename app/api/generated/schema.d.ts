// Generated from server/openapi.json by `npm run generate`. Do not edit.
export interface paths {
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Profile */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Profile */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/me/addresses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Addresses */
        get: operations["listAddresses"];
        put?: never;
        /** Create Address */
        post: operations["createAddress"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/addresses/{address_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Address */
        put: operations["updateAddress"];
        post?: never;
        /** Delete Address */
        delete: operations["deleteAddress"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Code */
        post: operations["requestCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Code */
        post: operations["verifyCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/idempotency-keys/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Stored Response
         * @description A 404 means that no request with this key has committed; repeating it under the same key is safe.
         */
        get: operations["getStoredResponse"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bills/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Bill Providers */
        get: operations["listBillProviders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bills/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Bill Products */
        get: operations["listBillProducts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bills/account-lookups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Look Up Bill Account */
        post: operations["lookUpBillAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bills/inquiries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Bill Inquiry */
        post: operations["createBillInquiry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bills/payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Bill Payments */
        get: operations["listBillPayments"];
        put?: never;
        /** Create Bill Payment */
        post: operations["createBillPayment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bills/payments/{payment_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Bill Payment */
        get: operations["getBillPayment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bills/saved": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Saved Bills */
        get: operations["listSavedBills"];
        /** Save Bill */
        put: operations["saveBill"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bills/saved/{saved_bill_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Saved Bill */
        delete: operations["deleteSavedBill"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks/biller/payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receive Bill Payment Result */
        post: operations["receiveBillPaymentResult"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Messages */
        get: operations["listMessages"];
        put?: never;
        /** Send Message */
        post: operations["sendMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/messages/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Messages Read */
        post: operations["markMessagesRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export Data
         * @description Return the user's data as one document, with a key for each kind of record.
         */
        get: operations["exportData"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion-request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Deletion Status */
        get: operations["getDeletionStatus"];
        put?: never;
        /**
         * Request Deletion
         * @description Schedule the erasure and revoke all sessions. `forfeitAmount` repeats the status's, as the user's consent.
         */
        post: operations["requestDeletion"];
        /** Cancel Deletion */
        delete: operations["cancelDeletion"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/titles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Titles */
        get: operations["listTitles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/titles/highlights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Title Highlights */
        get: operations["getTitleHighlights"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/titles/{title_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Title */
        get: operations["getTitle"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/titles/{title_id}/progress": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Watch Progress */
        put: operations["saveWatchProgress"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search Places
         * @description Return the ten best matches. With both `lat` and `lng`, nearer places rank higher.
         */
        get: operations["searchPlaces"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/reverse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Reverse Geocode */
        get: operations["reverseGeocode"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/map/manifest": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Map Manifest */
        get: operations["getMapManifest"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/map/tiles/{z}/{x}/{y}.png": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Map Tile */
        get: operations["getMapTile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Health */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register Push Token */
        put: operations["registerPushToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Driver */
        get: operations["getDriver"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Register Vehicle */
        post: operations["registerVehicle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver/availability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Availability */
        put: operations["setAvailability"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver/location": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send Driver Location
         * @description The fallback for the `driver:location` socket message.
         */
        post: operations["sendDriverLocation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver/offer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Offer */
        get: operations["getOffer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver/offers/{offer_id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept Offer */
        post: operations["acceptOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver/offers/{offer_id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline Offer */
        post: operations["declineOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver/orders/{order_id}/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set Job Status */
        post: operations["setJobStatus"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver/orders/{order_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel Job */
        post: operations["cancelJob"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver/orders/{order_id}/no-show": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report No Show */
        post: operations["reportNoShow"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver/orders/{order_id}/problem": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report Job Problem */
        post: operations["reportJobProblem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver/earnings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Earnings */
        get: operations["getEarnings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver/earnings/jobs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Job Earnings */
        get: operations["listJobEarnings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quotes/ride": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Ride Quote */
        post: operations["createRideQuote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quotes/courier": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Courier Quote */
        post: operations["createCourierQuote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quotes/food": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Food Quote */
        post: operations["createFoodQuote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/dropoff-quotes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Dropoff Quote */
        post: operations["createDropoffQuote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Orders
         * @description The orders that the user placed, newest first.
         */
        get: operations["listOrders"];
        put?: never;
        /** Create Order */
        post: operations["createOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/frequent-destinations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Frequent Destinations */
        get: operations["listFrequentDestinations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Order */
        get: operations["getOrder"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/route": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Order Route
         * @description The route from the driver's position to the next stop.
         */
        get: operations["getOrderRoute"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel Order */
        post: operations["cancelOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/dropoff": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change Dropoff */
        post: operations["changeDropoff"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/rating": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Rate Order */
        post: operations["rateOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/tip": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Tip Order */
        post: operations["tipOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partner/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Partner Orders */
        get: operations["listPartnerOrders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partner/orders/{order_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Partner Order */
        get: operations["getPartnerOrder"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partner/orders/{order_id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm Partner Order */
        post: operations["confirmPartnerOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partner/orders/{order_id}/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Partner Order Ready */
        post: operations["markPartnerOrderReady"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partner/orders/{order_id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject Partner Order */
        post: operations["rejectPartnerOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partner/restaurant": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Partner Restaurant */
        patch: operations["updatePartnerRestaurant"];
        trace?: never;
    };
    "/partner/menu": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Partner Menu */
        get: operations["getPartnerMenu"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/partner/menu-items/{menu_item_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Partner Menu Item */
        patch: operations["updatePartnerMenuItem"];
        trace?: never;
    };
    "/partner/balance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Partner Balance */
        get: operations["getPartnerBalance"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/promos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Promos
         * @description List the promos of `date`, which defaults to today.
         */
        get: operations["listPromos"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/promos/offers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Rank Promos */
        get: operations["rankPromos"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/promos/discount": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Promo Discount
         * @description Check a typed code without using it. A code that does not apply is refused with the reason.
         */
        get: operations["getPromoDiscount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/restaurants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Restaurants
         * @description List the restaurants within 10 km, nearest first. `query` searches restaurant and dish names.
         */
        get: operations["listRestaurants"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/restaurants/{restaurant_id}/menu": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Menu */
        get: operations["getMenu"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/emergency-contact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Emergency Contact */
        get: operations["getEmergencyContact"];
        /** Save Emergency Contact */
        put: operations["saveEmergencyContact"];
        post?: never;
        /** Delete Emergency Contact */
        delete: operations["deleteEmergencyContact"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/share-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Share Order
         * @description Return the order's link, creating it if absent.
         */
        put: operations["shareOrder"];
        post?: never;
        /** Revoke Share Link */
        delete: operations["revokeShareLink"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/safety-alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Raise Safety Alert */
        post: operations["raiseSafetyAlert"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/spending": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Spending Summary
         * @description `month` is YYYY-MM, and defaults to the current month.
         */
        get: operations["getSpendingSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/subjects/{subject_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Support Subject
         * @description Describe the order, wallet transaction or account that the user wants to report.
         */
        get: operations["getSupportSubject"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/tickets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Tickets */
        get: operations["listTickets"];
        put?: never;
        /** Create Ticket */
        post: operations["createTicket"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/tickets/{ticket_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Ticket */
        get: operations["getTicket"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/tickets/{ticket_id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Ticket Message */
        post: operations["sendTicketMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/tickets/{ticket_id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Ticket Read */
        post: operations["markTicketRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/qr-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Own Qr Code */
        get: operations["getOwnQrCode"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/qr-inquiries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Qr Inquiry
         * @description Repeat the inquiry with the payer's `amount` and `tip` to get the fee and the total.
         */
        post: operations["createQrInquiry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/qr-payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Qr Payment */
        post: operations["createQrPayment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/transactions/{transaction_id}/receipt": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Payment Receipt */
        get: operations["getPaymentReceipt"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Wallet */
        get: operations["getWallet"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/transactions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Transactions
         * @description Repeat `type` to select several types.
         */
        get: operations["listTransactions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/transactions/{transaction_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Transaction */
        get: operations["getTransaction"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/pin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Pin */
        put: operations["setPin"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/pin/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Pin
         * @description A wrong PIN counts toward the freeze, as in a payment.
         */
        post: operations["verifyPin"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/pin/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reset Pin
         * @description `code` is a new SMS code from POST /auth/code.
         */
        post: operations["resetPin"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/biometric-credential": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Create Biometric Credential */
        put: operations["createBiometricCredential"];
        post?: never;
        /** Delete Biometric Credential */
        delete: operations["deleteBiometricCredential"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/topup-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Topup Options */
        get: operations["getTopupOptions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/topups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Topup */
        post: operations["createTopup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/topups/{topup_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Topup */
        get: operations["getTopup"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks/gateway/charges": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receive Charge Status */
        post: operations["receiveChargeStatus"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/transfer-limits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Transfer Limits
         * @description The limits also apply to withdrawals. `remainingAmount` is what is left of today's `dailyLimit`.
         */
        get: operations["getTransferLimits"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/recipient-lookups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Look Up Recipient */
        post: operations["lookUpRecipient"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/recent-recipients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Recent Recipients */
        get: operations["listRecentRecipients"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/transfers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Transfer */
        post: operations["createTransfer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/withdrawal-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Withdrawal Options */
        get: operations["getWithdrawalOptions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/bank-account-inquiries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Inquire Bank Account */
        post: operations["inquireBankAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wallet/withdrawals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Withdrawal */
        post: operations["createWithdrawal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks/gateway/payouts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receive Payout Status */
        post: operations["receivePayoutStatus"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * AccountDetails
         * @description What the biller knows about a customer's account. Receipts show the fields that are present.
         */
        AccountDetails: {
            /** Customername */
            customerName?: string | null;
            /** Periods */
            periods?: string[];
            /** Tariffclass */
            tariffClass?: string | null;
            /** Energykwh */
            energyKwh?: number | null;
            /** Participantcount */
            participantCount?: number | null;
        };
        /** AddressRequest */
        AddressRequest: {
            /** Label */
            label: string;
            /** Text */
            text: string;
            /** Note */
            note?: string | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /** AddressResponse */
        AddressResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Label */
            label: string;
            /** Text */
            text: string;
            /** Note */
            note: string | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /**
         * Approval
         * @enum {string}
         */
        Approval: "pending" | "approved" | "rejected";
        /** AuthData */
        AuthData: {
            /** Token */
            token: string;
        };
        /** AuthMessage */
        AuthMessage: {
            /**
             * Type
             * @constant
             */
            type: "auth";
            data: components["schemas"]["AuthData"];
        };
        /** AuthOkEvent */
        AuthOkEvent: {
            /**
             * Type
             * @default auth:ok
             * @constant
             */
            type: "auth:ok";
            /** Data */
            data: {
                [key: string]: unknown;
            };
        };
        /**
         * AvailabilityRequest
         * @description Going offline needs only `online`.
         */
        AvailabilityRequest: {
            /** Online */
            online: boolean;
            vehicle?: components["schemas"]["Vehicle"] | null;
            /** Services */
            services?: components["schemas"]["OrderKind"][];
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
        };
        /**
         * Bank
         * @enum {string}
         */
        Bank: "bca" | "mandiri" | "bri" | "bni" | "bsi" | "cimb" | "permata" | "btn";
        /** BankAccountInquiry */
        BankAccountInquiry: {
            bank: components["schemas"]["Bank"];
            /** Accountnumber */
            accountNumber: string;
            /** Holdername */
            holderName: string;
            /** Isownname */
            isOwnName: boolean;
        };
        /** BankAccountRequest */
        BankAccountRequest: {
            bank: components["schemas"]["Bank"];
            /** Accountnumber */
            accountNumber: string;
        };
        /** BankAccountResponse */
        BankAccountResponse: {
            bank: components["schemas"]["Bank"];
            /** Accountnumber */
            accountNumber: string;
            /** Holdername */
            holderName: string;
        };
        /** BillAccountRequest */
        BillAccountRequest: {
            /** Providercode */
            providerCode: string;
            /** Customernumber */
            customerNumber: string;
            /** Secondaryid */
            secondaryId?: string | null;
        };
        /**
         * BillCategory
         * @enum {string}
         */
        BillCategory: "mobile_credit" | "electricity" | "insurance" | "water" | "internet" | "gas" | "tv" | "emoney" | "game_voucher";
        /** BillInquiryRequest */
        BillInquiryRequest: {
            /** Providercode */
            providerCode: string;
            /** Customernumber */
            customerNumber: string;
            /** Secondaryid */
            secondaryId?: string | null;
            /**
             * Monthcount
             * @default 1
             */
            monthCount?: number;
        };
        /** BillInquiryResponse */
        BillInquiryResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            provider: components["schemas"]["BillProviderResponse"];
            /** Customernumber */
            customerNumber: string;
            /** Secondaryid */
            secondaryId: string | null;
            details: components["schemas"]["AccountDetails"];
            /** Amount */
            amount: number;
            /** Adminfee */
            adminFee: number;
            /** Total */
            total: number;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** BillNumberFormat */
        BillNumberFormat: {
            type: components["schemas"]["NumberType"];
            /** Minlength */
            minLength: number;
            /** Maxlength */
            maxLength: number;
        };
        /** BillPaymentRequest */
        BillPaymentRequest: {
            category: components["schemas"]["BillCategory"];
            /** Customernumber */
            customerNumber?: string | null;
            /** Secondaryid */
            secondaryId?: string | null;
            /** Productcode */
            productCode?: string | null;
            /** Inquiryid */
            inquiryId?: string | null;
            /**
             * Expectedtotal
             * @description The total that the user saw; never the charge
             */
            expectedTotal?: number | null;
            /** Pin */
            pin: string;
        };
        /** BillPaymentResponse */
        BillPaymentResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            provider: components["schemas"]["BillProviderResponse"];
            /** Customernumber */
            customerNumber: string;
            /** Secondaryid */
            secondaryId: string | null;
            /** Reference */
            reference: string;
            category: components["schemas"]["BillCategory"];
            /** Productcode */
            productCode: string | null;
            /** Productname */
            productName: string | null;
            details: components["schemas"]["AccountDetails"];
            /** Amount */
            amount: number;
            /** Adminfee */
            adminFee: number;
            /** Total */
            total: number;
            status: components["schemas"]["BillPaymentStatus"];
            /** Token */
            token: string | null;
            failureReason: components["schemas"]["FailureReason"] | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * BillPaymentStatus
         * @description A failure and its refund commit together, so no payment is stored with a failed status.
         * @enum {string}
         */
        BillPaymentStatus: "pending" | "success" | "refunded";
        /** BillProductResponse */
        BillProductResponse: {
            /** Code */
            code: string;
            /** Providercode */
            providerCode: string;
            /** Name */
            name: string;
            /** Amount */
            amount: number;
            /** Adminfee */
            adminFee: number;
            /** Price */
            price: number;
        };
        /** BillProviderResponse */
        BillProviderResponse: {
            /** Code */
            code: string;
            category: components["schemas"]["BillCategory"];
            /** Name */
            name: string;
            numberFormat: components["schemas"]["BillNumberFormat"];
            /** Isprepaid */
            isPrepaid: boolean;
            /** Hasnamelookup */
            hasNameLookup: boolean;
            /** Hassecondaryid */
            hasSecondaryId: boolean;
            /** Maxmonthcount */
            maxMonthCount: number | null;
            /** Phoneprefixes */
            phonePrefixes: string[];
            tokenType: components["schemas"]["TokenType"];
        };
        /** BillUpdateEvent */
        BillUpdateEvent: {
            /**
             * Type
             * @default bill:update
             * @constant
             */
            type: "bill:update";
            data: components["schemas"]["BillPaymentResponse"];
        };
        /** BiometricCredentialResponse */
        BiometricCredentialResponse: {
            /** Credential */
            credential: string;
        };
        /**
         * BlockerType
         * @enum {string}
         */
        BlockerType: "balance" | "commission_debt" | "active_order" | "active_job" | "pending_topup" | "pending_bill" | "pending_withdrawal";
        /**
         * CancelCause
         * @enum {string}
         */
        CancelCause: "customer" | "no_show" | "restaurant_rejected" | "restaurant_timeout" | "operator";
        /** CancellationRequest */
        CancellationRequest: {
            /** Reason */
            reason?: string | null;
        };
        /** CartItem */
        CartItem: {
            /**
             * Menuitemid
             * Format: uuid
             */
            menuItemId: string;
            /** Qty */
            qty: number;
            /** Note */
            note?: string | null;
        };
        /**
         * CartLine
         * @description A cart item with the dish's name and unit price at the time of the quote.
         */
        CartLine: {
            /**
             * Menuitemid
             * Format: uuid
             */
            menuItemId: string;
            /** Name */
            name: string;
            /** Qty */
            qty: number;
            /** Price */
            price: number;
            /** Note */
            note: string;
        };
        /** ChargeStatus */
        ChargeStatus: {
            /**
             * Reference
             * Format: uuid
             */
            reference: string;
            /**
             * Status
             * @enum {string}
             */
            status: "pending" | "success" | "failed";
            /** Amount */
            amount: number;
        };
        /** ChatMessageEvent */
        ChatMessageEvent: {
            /**
             * Type
             * @default chat:message
             * @constant
             */
            type: "chat:message";
            data: components["schemas"]["MessageResponse"];
        };
        /** ChatReadEvent */
        ChatReadEvent: {
            /**
             * Type
             * @default chat:read
             * @constant
             */
            type: "chat:read";
            data: components["schemas"]["ReadReceipt"];
        };
        /** ClosedOffer */
        ClosedOffer: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            status: components["schemas"]["OfferStatus"];
        };
        /** CodeRequest */
        CodeRequest: {
            /** Phone */
            phone: string;
            /** @default id */
            language?: components["schemas"]["Language"];
        };
        /** CodeResponse */
        CodeResponse: {
            /** Phone */
            phone: string;
            /** Resendinseconds */
            resendInSeconds: number;
            /** Expiresinseconds */
            expiresInSeconds: number;
        };
        /** Coordinates */
        Coordinates: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /** CourierContacts */
        CourierContacts: {
            /** Sendername */
            senderName: string;
            /** Senderphone */
            senderPhone: string;
            /** Recipientname */
            recipientName: string;
            /** Recipientphone */
            recipientPhone: string;
            /** Note */
            note?: string | null;
            /**
             * Hashandovercode
             * @description The driver needs a code from the recipient to deliver.
             * @default false
             */
            hasHandoverCode?: boolean;
        };
        /** CourierDetail */
        CourierDetail: {
            /** Sendername */
            senderName: string;
            /** Senderphone */
            senderPhone: string | null;
            /** Recipientname */
            recipientName: string;
            /** Recipientphone */
            recipientPhone: string | null;
            size: components["schemas"]["ParcelSize"];
            /** Weightkg */
            weightKg: number;
            /** Note */
            note: string;
            /**
             * Hashandovercode
             * @default false
             */
            hasHandoverCode: boolean;
        };
        /** CourierQuoteRequest */
        CourierQuoteRequest: {
            pickup: components["schemas"]["Location"];
            dropoff: components["schemas"]["Location"];
            /** Promocode */
            promoCode?: string | null;
            size: components["schemas"]["ParcelSize"];
            /** Weightkg */
            weightKg: number;
        };
        /**
         * Cuisine
         * @enum {string}
         */
        Cuisine: "indonesian" | "padang" | "chicken" | "noodles" | "satay" | "seafood" | "chinese" | "japanese" | "korean" | "western" | "healthy" | "snacks" | "drinks" | "other";
        /** CurrentEmergencyContact */
        CurrentEmergencyContact: {
            contact: components["schemas"]["EmergencyContactResponse"] | null;
        };
        /** CurrentOffer */
        CurrentOffer: {
            offer: components["schemas"]["OfferResponse"] | null;
        };
        /** DailyEarnings */
        DailyEarnings: {
            /** Jobcount */
            jobCount: number;
            /** Earning */
            earning: number;
            /** Tips */
            tips: number;
            /**
             * Total
             * @description earning + tips
             */
            total: number;
            /** Cashkept */
            cashKept: number;
            /**
             * Walletchange
             * @description total - cashKept
             */
            walletChange: number;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Istoday */
            isToday: boolean;
        };
        /**
         * DebtLevel
         * @enum {string}
         */
        DebtLevel: "none" | "owing" | "warning" | "restricted";
        /** DeletionBlocker */
        DeletionBlocker: {
            type: components["schemas"]["BlockerType"];
            /** Amount */
            amount: number;
            /**
             * Refid
             * Format: uuid
             * @description The order, top-up, bill payment or withdrawal's transaction; else the user.
             */
            refId: string;
        };
        /** DeletionConfirmation */
        DeletionConfirmation: {
            /**
             * Forfeitamount
             * @default 0
             */
            forfeitAmount?: number;
        };
        /** DeletionStatus */
        DeletionStatus: {
            /** Blockers */
            blockers: components["schemas"]["DeletionBlocker"][];
            /**
             * Forfeitamount
             * @description A balance too small to transfer, which the user must give up; else 0.
             */
            forfeitAmount: number;
            /** Graceperioddays */
            gracePeriodDays: number;
            /**
             * Dueat
             * @description When erasure runs. Null without a request.
             */
            dueAt: string | null;
        };
        /** DriverLocation */
        DriverLocation: {
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Heading */
            heading: number | null;
            /**
             * Recordedat
             * Format: date-time
             * @description When the server received the position.
             */
            recordedAt: string;
            /** Ageseconds */
            ageSeconds: number;
            /**
             * Etaseconds
             * @description Time to the next stop; null while the driver is at a stop.
             */
            etaSeconds: number | null;
        };
        /** DriverLocationEvent */
        DriverLocationEvent: {
            /**
             * Type
             * @default driver:location
             * @constant
             */
            type: "driver:location";
            data: components["schemas"]["DriverLocation"];
        };
        /**
         * DriverResponse
         * @description A user who has not registered has no vehicles.
         */
        DriverResponse: {
            /** Vehicles */
            vehicles: components["schemas"]["VehicleResponse"][];
            /**
             * Online
             * @default false
             */
            online: boolean;
            vehicle: components["schemas"]["Vehicle"] | null;
            /** Services */
            services: components["schemas"]["OrderKind"][];
            /**
             * Issuspended
             * @default false
             */
            isSuspended: boolean;
            /** Suspensionreason */
            suspensionReason: string | null;
            /** Rating */
            rating: number | null;
            /**
             * Ratingcount
             * @default 0
             */
            ratingCount: number;
            /**
             * Commissiondebt
             * @default 0
             */
            commissionDebt: number;
            /** @default none */
            debtLevel: components["schemas"]["DebtLevel"];
            /**
             * Debtlimit
             * @default 50000
             */
            debtLimit: number;
            activeJob: components["schemas"]["OrderResponse"] | null;
        };
        /**
         * DriverUpdateEvent
         * @description The driver's availability, approval or suspension changed.
         */
        DriverUpdateEvent: {
            /**
             * Type
             * @default driver:update
             * @constant
             */
            type: "driver:update";
            /** Data */
            data: {
                [key: string]: string;
            };
        };
        /** DropoffChangeRequest */
        DropoffChangeRequest: {
            /**
             * Quoteid
             * Format: uuid
             */
            quoteId: string;
        };
        /** DropoffQuote */
        DropoffQuote: {
            /**
             * Quoteid
             * Format: uuid
             */
            quoteId: string;
            vehicle: components["schemas"]["Vehicle"];
            /** Distancekm */
            distanceKm: number;
            /** Durationseconds */
            durationSeconds: number;
            /** Polyline */
            polyline: string;
            /** Hastoll */
            hasToll: boolean;
            /**
             * Fare
             * @description Before the discount; for food, the delivery fee.
             */
            fare: number;
            /** Discount */
            discount: number;
            /** Total */
            total: number;
            /** Promocode */
            promoCode: string | null;
            /**
             * Promoerrorcode
             * @description Why the code gives no discount. Ordering it is refused.
             */
            promoErrorCode: string | null;
            /** Promoerrordetails */
            promoErrorDetails: {
                [key: string]: unknown;
            } | null;
            /**
             * Quoteidwithoutpromo
             * @description With a `promoErrorCode`, a quote at the same total that can be ordered.
             */
            quoteIdWithoutPromo: string | null;
            /** Expiresinseconds */
            expiresInSeconds: number;
            /** Previoustotal */
            previousTotal: number;
        };
        /** DropoffQuoteRequest */
        DropoffQuoteRequest: {
            dropoff: components["schemas"]["Location"];
        };
        /** EarningTotals */
        EarningTotals: {
            /** Jobcount */
            jobCount: number;
            /** Earning */
            earning: number;
            /** Tips */
            tips: number;
            /**
             * Total
             * @description earning + tips
             */
            total: number;
            /** Cashkept */
            cashKept: number;
            /**
             * Walletchange
             * @description total - cashKept
             */
            walletChange: number;
        };
        /** EarningsResponse */
        EarningsResponse: {
            today: components["schemas"]["EarningTotals"];
            week: components["schemas"]["EarningTotals"];
            /**
             * Days
             * @description Monday to Sunday of this week.
             */
            days: components["schemas"]["DailyEarnings"][];
            /** Commissiondebt */
            commissionDebt: number;
            debtLevel: components["schemas"]["DebtLevel"];
            /**
             * Debtlimit
             * @default 50000
             */
            debtLimit: number;
        };
        /** EmergencyContactRequest */
        EmergencyContactRequest: {
            /** Name */
            name: string;
            /** Phone */
            phone: string;
        };
        /** EmergencyContactResponse */
        EmergencyContactResponse: {
            /** Name */
            name: string;
            /** Phone */
            phone: string;
        };
        /** EmptyEvent */
        EmptyEvent: {
            /** Type */
            type: string;
            /** Data */
            data: {
                [key: string]: unknown;
            };
        };
        /** EpisodeResponse */
        EpisodeResponse: {
            /** No */
            no: number;
            /** Name */
            name: string | null;
            /** Streamurl */
            streamUrl: string;
            /** Ishls */
            isHls: boolean;
            /** Durations */
            durationS: number;
            progress: components["schemas"]["ProgressResponse"] | null;
        };
        /** @enum {string} */
        ErrorCode: "active_order_limit_reached" | "active_ride_exists" | "address_limit_reached" | "alert_not_allowed" | "amount_above_maximum" | "amount_below_minimum" | "balance_cap_exceeded" | "bank_account_not_found" | "bill_already_paid" | "bill_inquiry_expired" | "bill_inquiry_used" | "bill_payment_in_progress" | "bill_payment_not_pending" | "bill_price_changed" | "bill_product_unavailable" | "biller_unavailable" | "biometric_credential_invalid" | "cash_limit_exceeded" | "chat_closed" | "code_attempts_exceeded" | "code_expired" | "current_pin_required" | "customer_number_unknown" | "daily_limit_exceeded" | "deletion_blocked" | "deletion_pending" | "dish_price_changed" | "dish_unavailable" | "driver_has_active_job" | "driver_location_unknown" | "driver_not_approved" | "driver_offline" | "driver_suspended" | "dropoff_not_changeable" | "duplicate_bill_payment" | "forfeit_not_confirmed" | "handover_code_locked" | "handover_code_required" | "holder_name_mismatch" | "idempotency_key_reused" | "insufficient_balance" | "internal_error" | "invalid_customer_number" | "invalid_image" | "invalid_phone_number" | "invalid_plate" | "invalid_request" | "invalid_status_transition" | "location_required" | "method_not_allowed" | "mobile_operator_mismatch" | "no_active_job" | "no_handover_code" | "no_route" | "no_service_selected" | "no_show_not_allowed" | "not_found" | "offer_closed" | "order_not_cancellable" | "order_not_shareable" | "order_not_under_review" | "own_emergency_contact" | "partial_payout" | "payload_too_large" | "payout_amount_mismatch" | "payouts_blocked" | "pin_not_set" | "point_too_far_from_road" | "problem_report_not_allowed" | "promo_below_min_spend" | "promo_limit_reached" | "promo_not_valid_today" | "promo_sold_out" | "promo_unknown" | "promo_wrong_service" | "qr_already_paid" | "qr_amount_invalid" | "qr_currency_unsupported" | "qr_damaged" | "qr_merchant_unknown" | "qr_not_recognized" | "qr_transfer_unsupported" | "quote_already_used" | "quote_expired" | "rate_limited" | "rating_not_allowed" | "recipient_cap_exceeded" | "recipient_not_found" | "restaurant_closed" | "restaurant_too_far" | "route_too_long" | "saved_bill_limit_reached" | "self_transfer" | "service_unavailable" | "stops_too_close" | "tip_not_allowed" | "tip_out_of_range" | "too_far_from_stop" | "topup_amount_mismatch" | "topup_below_minimum" | "unauthorized" | "unknown_bill_provider" | "vehicle_already_registered" | "vehicle_in_use" | "wallet_frozen" | "wallet_suspended" | "weak_pin" | "wrong_code" | "wrong_handover_code" | "wrong_pin";
        /** ErrorResponse */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** Message */
            message: string;
            /** Details */
            details: {
                [key: string]: unknown;
            };
        };
        /**
         * FailureReason
         * @enum {string}
         */
        FailureReason: "unknown_number" | "already_paid" | "product_unavailable" | "rejected";
        /** FoodDetail */
        FoodDetail: {
            /**
             * Restaurantid
             * Format: uuid
             */
            restaurantId: string;
            /** Items */
            items: components["schemas"]["CartLine"][];
        };
        /** FoodQuote */
        FoodQuote: {
            /**
             * Quoteid
             * Format: uuid
             */
            quoteId: string;
            vehicle: components["schemas"]["Vehicle"];
            /** Distancekm */
            distanceKm: number;
            /** Durationseconds */
            durationSeconds: number;
            /** Polyline */
            polyline: string;
            /** Hastoll */
            hasToll: boolean;
            /**
             * Fare
             * @description Before the discount; for food, the delivery fee.
             */
            fare: number;
            /** Discount */
            discount: number;
            /** Total */
            total: number;
            /** Promocode */
            promoCode: string | null;
            /**
             * Promoerrorcode
             * @description Why the code gives no discount. Ordering it is refused.
             */
            promoErrorCode: string | null;
            /** Promoerrordetails */
            promoErrorDetails: {
                [key: string]: unknown;
            } | null;
            /**
             * Quoteidwithoutpromo
             * @description With a `promoErrorCode`, a quote at the same total that can be ordered.
             */
            quoteIdWithoutPromo: string | null;
            /** Expiresinseconds */
            expiresInSeconds: number;
            /** Subtotal */
            subtotal: number;
            /** Items */
            items: components["schemas"]["CartLine"][];
            /** Maxcashsubtotal */
            maxCashSubtotal: number;
            /** Iscashallowed */
            isCashAllowed: boolean;
        };
        /** FoodQuoteRequest */
        FoodQuoteRequest: {
            /**
             * Restaurantid
             * Format: uuid
             */
            restaurantId: string;
            /** Items */
            items: components["schemas"]["CartItem"][];
            dropoff: components["schemas"]["Location"];
            /** Promocode */
            promoCode?: string | null;
        };
        /** FrequentDestination */
        FrequentDestination: {
            /** Text */
            text: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Ordercount */
            orderCount: number;
        };
        /**
         * Genre
         * @enum {string}
         */
        Genre: "action" | "comedy" | "drama" | "family" | "horror" | "mystery" | "romance" | "science_fiction" | "thriller";
        /** Handover */
        Handover: {
            /**
             * Code
             * @description Null for the driver.
             */
            code: string | null;
            /**
             * Isdue
             * @description The driver's next status needs the code.
             */
            isDue: boolean;
            /**
             * Attemptsleft
             * @description At 0 only an operator can let the job continue.
             */
            attemptsLeft: number;
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @default ready
             * @constant
             */
            status: "ready";
        };
        /** InvalidMessageEvent */
        InvalidMessageEvent: {
            /**
             * Type
             * @default error
             * @constant
             */
            type: "error";
            /** Data */
            data: {
                [key: string]: unknown;
            };
        };
        /**
         * Job
         * @description The driver's side of an order.
         */
        Job: {
            /** Isactive */
            isActive: boolean;
            nextStatus: components["schemas"]["OrderStatus"] | null;
            /** Earning */
            earning: number;
            /** Cashtocollect */
            cashToCollect: number;
            /** Cashtoadvance */
            cashToAdvance: number;
            /** Cancancel */
            canCancel: boolean;
            /** Canreportproblem */
            canReportProblem: boolean;
            /**
             * Noshowinseconds
             * @description 0 when a no-show may be reported; null where none applies.
             */
            noShowInSeconds: number | null;
        };
        /** JobCancellationRequest */
        JobCancellationRequest: {
            /** Reason */
            reason: string;
        };
        /** JobEarningResponse */
        JobEarningResponse: {
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            kind: components["schemas"]["OrderKind"];
            vehicle: components["schemas"]["Vehicle"];
            paymentMethod: components["schemas"]["PaymentMethod"];
            /** Pickuptext */
            pickupText: string;
            /** Dropofftext */
            dropoffText: string;
            /** Distancekm */
            distanceKm: number;
            /** Fare */
            fare: number;
            /** Discount */
            discount: number;
            /** Commission */
            commission: number;
            /** Earning */
            earning: number;
            /** Tip */
            tip: number;
            /** Total */
            total: number;
            /** Cashcollected */
            cashCollected: number;
            /** Cashadvanced */
            cashAdvanced: number;
            /** Cashkept */
            cashKept: number;
            /** Walletchange */
            walletChange: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** JobProblemRequest */
        JobProblemRequest: {
            /**
             * Problem
             * @enum {string}
             */
            problem: "recipient_absent" | "customer_did_not_pay" | "breakdown" | "other";
            /** Note */
            note?: string | null;
        };
        /** JobStatusRequest */
        JobStatusRequest: {
            status: components["schemas"]["OrderStatus"];
            /** Overridereason */
            overrideReason?: string | null;
            /** Handovercode */
            handoverCode?: string | null;
        };
        /**
         * Language
         * @enum {string}
         */
        Language: "id" | "en";
        /** Location */
        Location: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Text */
            text: string;
        };
        /** LocationMessage */
        LocationMessage: {
            /**
             * Type
             * @constant
             */
            type: "driver:location";
            data: components["schemas"]["LocationReport"];
        };
        /** LocationReport */
        LocationReport: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Heading */
            heading?: number | null;
            /**
             * Recordedat
             * Format: date-time
             * @description The device's time. It only orders reports.
             */
            recordedAt: string;
        };
        /** MapBounds */
        MapBounds: {
            /** South */
            south: number;
            /** West */
            west: number;
            /** North */
            north: number;
            /** East */
            east: number;
        };
        /** MapManifest */
        MapManifest: {
            /** Version */
            version: string;
            /**
             * Extractdigest
             * @description SHA-256 of the imported extract.
             */
            extractDigest: string;
            bounds: components["schemas"]["MapBounds"];
            center: components["schemas"]["Coordinates"];
            /** Minzoom */
            minZoom: number;
            /** Maxzoom */
            maxZoom: number;
            /** Tilesize */
            tileSize: number;
            /** Issample */
            isSample: boolean;
        };
        /** MenuItemResponse */
        MenuItemResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Section */
            section: string;
            /** Name */
            name: string;
            /** Description */
            description: string;
            /** Price */
            price: number;
            /** Available */
            available: boolean;
            /** Photourl */
            photoUrl: string | null;
            /** Thumbnailurl */
            thumbnailUrl: string | null;
        };
        /** MenuItemUpdate */
        MenuItemUpdate: {
            /** Price */
            price?: number | null;
            /** Available */
            available?: boolean | null;
        };
        /**
         * MenuResponse
         * @description The whole menu in one page.
         */
        MenuResponse: {
            /** Items */
            items: components["schemas"]["MenuItemResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            restaurant: components["schemas"]["RestaurantResponse"];
            /** Mindeliveryfee */
            minDeliveryFee: number;
        };
        /** MessagePage */
        MessagePage: {
            /** Items */
            items: components["schemas"]["MessageResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /** Unreadcount */
            unreadCount: number;
        };
        /**
         * MessageRequest
         * @description The app chooses `clientId`, so that sending a message again stores it once.
         */
        MessageRequest: {
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /** Text */
            text: string;
        };
        /** MessageResponse */
        MessageResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /**
             * Senderid
             * Format: uuid
             */
            senderId: string;
            /** Text */
            text: string;
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
            /** Readat */
            readAt: string | null;
        };
        /** NearbyRestaurant */
        NearbyRestaurant: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            cuisine: components["schemas"]["Cuisine"];
            /** Address */
            address: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Photourl */
            photoUrl: string | null;
            /** Thumbnailurl */
            thumbnailUrl: string | null;
            /** Opensat */
            opensAt: string;
            /** Closesat */
            closesAt: string;
            /** Isacceptingorders */
            isAcceptingOrders: boolean;
            /** Isopen */
            isOpen: boolean;
            /**
             * Distancekm
             * @description Straight-line distance.
             */
            distanceKm: number;
            /**
             * Matcheddishnames
             * @description Up to two dishes that match `query`.
             */
            matchedDishNames: string[];
        };
        /**
         * NumberType
         * @enum {string}
         */
        NumberType: "phone" | "meter" | "customer" | "member" | "card" | "player";
        /** OfferClosedEvent */
        OfferClosedEvent: {
            /**
             * Type
             * @default order:offer_closed
             * @constant
             */
            type: "order:offer_closed";
            data: components["schemas"]["ClosedOffer"];
        };
        /** OfferEvent */
        OfferEvent: {
            /**
             * Type
             * @default order:offer
             * @constant
             */
            type: "order:offer";
            data: components["schemas"]["OfferResponse"];
        };
        /** OfferResponse */
        OfferResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            kind: components["schemas"]["OrderKind"];
            vehicle: components["schemas"]["Vehicle"];
            paymentMethod: components["schemas"]["PaymentMethod"];
            /** Fare */
            fare: number;
            /** Earning */
            earning: number;
            /** Cashtocollect */
            cashToCollect: number;
            /** Cashtoadvance */
            cashToAdvance: number;
            pickup: components["schemas"]["Location"];
            dropoff: components["schemas"]["Location"];
            /** Pickupdistancekm */
            pickupDistanceKm: number;
            /** Pickupdurationseconds */
            pickupDurationSeconds: number;
            /** Pickuppolyline */
            pickupPolyline: string;
            /** Distancekm */
            distanceKm: number;
            /** Durationseconds */
            durationSeconds: number;
            /** Polyline */
            polyline: string;
            parcelSize: components["schemas"]["ParcelSize"] | null;
            /** Weightkg */
            weightKg: number | null;
            /** Itemcount */
            itemCount: number;
            /** Expiresinseconds */
            expiresInSeconds: number;
            /** Timeoutseconds */
            timeoutSeconds: number;
        };
        /**
         * OfferStatus
         * @enum {string}
         */
        OfferStatus: "open" | "accepted" | "declined" | "expired" | "withdrawn";
        /** OrderDriver */
        OrderDriver: {
            /** Name */
            name: string;
            /** Plate */
            plate: string;
            vehicle: components["schemas"]["Vehicle"];
            /** Vehiclemodel */
            vehicleModel: string;
            /** Rating */
            rating: number | null;
        };
        /**
         * OrderKind
         * @enum {string}
         */
        OrderKind: "ride" | "food" | "courier";
        /** OrderReference */
        OrderReference: {
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
        };
        /** OrderRequest */
        OrderRequest: {
            /**
             * Quoteid
             * Format: uuid
             */
            quoteId: string;
            paymentMethod: components["schemas"]["PaymentMethod"];
            /** Pickupnote */
            pickupNote?: string | null;
            /** Dropoffnote */
            dropoffNote?: string | null;
            /** @description Required for a courier quote. */
            courier?: components["schemas"]["CourierContacts"] | null;
        };
        /** OrderResponse */
        OrderResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Driverid */
            driverId: string | null;
            kind: components["schemas"]["OrderKind"];
            vehicle: components["schemas"]["Vehicle"];
            status: components["schemas"]["OrderStatus"];
            /** Isactive */
            isActive: boolean;
            /** Isunderreview */
            isUnderReview: boolean;
            /** Timeline */
            timeline: components["schemas"]["TimelineEntry"][];
            pickup: components["schemas"]["Location"];
            dropoff: components["schemas"]["Location"];
            /** Pickupnote */
            pickupNote: string | null;
            /** Dropoffnote */
            dropoffNote: string | null;
            /** Isdropoffchanged */
            isDropoffChanged: boolean;
            /** Polyline */
            polyline: string;
            /** Distancekm */
            distanceKm: number;
            /** Durationseconds */
            durationSeconds: number;
            /** Hastoll */
            hasToll: boolean;
            paymentMethod: components["schemas"]["PaymentMethod"];
            /** Fareestimate */
            fareEstimate: number;
            /** Fare */
            fare: number;
            /** Farefinal */
            fareFinal: number | null;
            /** Subtotal */
            subtotal: number;
            /** Discount */
            discount: number;
            /** Total */
            total: number;
            /** Promocode */
            promoCode: string | null;
            courier: components["schemas"]["CourierDetail"] | null;
            restaurantStatus: components["schemas"]["RestaurantStatus"] | null;
            cancelCause: components["schemas"]["CancelCause"] | null;
            /** Cancelreason */
            cancelReason: string | null;
            /** Rating */
            rating: number | null;
            /** Tip */
            tip: number | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            role: components["schemas"]["OrderRole"];
            /** Customername */
            customerName: string;
            food: components["schemas"]["FoodDetail"] | null;
            driver: components["schemas"]["OrderDriver"] | null;
            /** @description Null in `order:status` events; `driver:location` events carry it. */
            driverLocation: components["schemas"]["DriverLocation"] | null;
            /** Searchremainingseconds */
            searchRemainingSeconds: number | null;
            /** Restaurantremainingseconds */
            restaurantRemainingSeconds: number | null;
            /** @description Null unless a handover code is outstanding. */
            handover: components["schemas"]["Handover"] | null;
            /**
             * Canshare
             * @default false
             */
            canShare: boolean;
            /**
             * Isshared
             * @default false
             */
            isShared: boolean;
            /**
             * Cancancel
             * @default false
             */
            canCancel: boolean;
            /**
             * Canchangedropoff
             * @default false
             */
            canChangeDropoff: boolean;
            /**
             * Canrate
             * @default false
             */
            canRate: boolean;
            /**
             * Cantip
             * @default false
             */
            canTip: boolean;
            tipOptions: components["schemas"]["TipOptions"];
            job: components["schemas"]["Job"] | null;
        };
        /**
         * OrderRole
         * @enum {string}
         */
        OrderRole: "customer" | "driver";
        /** OrderRoute */
        OrderRoute: {
            stop: components["schemas"]["Stop"];
            /** Polyline */
            polyline: string;
            /** Distancemeters */
            distanceMeters: number;
            /** Durationseconds */
            durationSeconds: number;
            /**
             * Steps
             * @description Empty for the customer.
             */
            steps: components["schemas"]["RouteStep"][];
        };
        /** @enum {string} */
        OrderState: "active" | "past";
        /**
         * OrderStatus
         * @enum {string}
         */
        OrderStatus: "searching" | "accepted" | "arrived_pickup" | "picked_up" | "delivered" | "completed" | "cancelled" | "no_driver";
        /** OrderStatusEvent */
        OrderStatusEvent: {
            /**
             * Type
             * @default order:status
             * @constant
             */
            type: "order:status";
            data: components["schemas"]["OrderResponse"];
        };
        /**
         * OrderUnassignedEvent
         * @description The order went back to searching without this driver.
         */
        OrderUnassignedEvent: {
            /**
             * Type
             * @default order:unassigned
             * @constant
             */
            type: "order:unassigned";
            data: components["schemas"]["OrderReference"];
        };
        /** OwnQrCode */
        OwnQrCode: {
            /** Payload */
            payload: string;
        };
        /** Page[AddressResponse] */
        Page_AddressResponse_: {
            /** Items */
            items: components["schemas"]["AddressResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[BillPaymentResponse] */
        Page_BillPaymentResponse_: {
            /** Items */
            items: components["schemas"]["BillPaymentResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[BillProductResponse] */
        Page_BillProductResponse_: {
            /** Items */
            items: components["schemas"]["BillProductResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[BillProviderResponse] */
        Page_BillProviderResponse_: {
            /** Items */
            items: components["schemas"]["BillProviderResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[FrequentDestination] */
        Page_FrequentDestination_: {
            /** Items */
            items: components["schemas"]["FrequentDestination"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[JobEarningResponse] */
        Page_JobEarningResponse_: {
            /** Items */
            items: components["schemas"]["JobEarningResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[NearbyRestaurant] */
        Page_NearbyRestaurant_: {
            /** Items */
            items: components["schemas"]["NearbyRestaurant"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[OrderResponse] */
        Page_OrderResponse_: {
            /** Items */
            items: components["schemas"]["OrderResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[PartnerOrder] */
        Page_PartnerOrder_: {
            /** Items */
            items: components["schemas"]["PartnerOrder"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[PlaceResponse] */
        Page_PlaceResponse_: {
            /** Items */
            items: components["schemas"]["PlaceResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[PromoOffer] */
        Page_PromoOffer_: {
            /** Items */
            items: components["schemas"]["PromoOffer"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[RecipientResponse] */
        Page_RecipientResponse_: {
            /** Items */
            items: components["schemas"]["RecipientResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[SavedBillResponse] */
        Page_SavedBillResponse_: {
            /** Items */
            items: components["schemas"]["SavedBillResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[TicketSummary] */
        Page_TicketSummary_: {
            /** Items */
            items: components["schemas"]["TicketSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[TitleResponse] */
        Page_TitleResponse_: {
            /** Items */
            items: components["schemas"]["TitleResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[TransactionResponse] */
        Page_TransactionResponse_: {
            /** Items */
            items: components["schemas"]["TransactionResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * ParcelSize
         * @enum {string}
         */
        ParcelSize: "S" | "M" | "L";
        /** PartnerBalance */
        PartnerBalance: {
            /**
             * Amountowed
             * @description What the platform owes the restaurant.
             */
            amountOwed: number;
        };
        /**
         * PartnerOrder
         * @description An order without the customer's name, address or phone number.
         */
        PartnerOrder: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Version */
            version: number;
            status: components["schemas"]["OrderStatus"];
            restaurantStatus: components["schemas"]["RestaurantStatus"];
            cancelCause: components["schemas"]["CancelCause"] | null;
            /** Items */
            items: components["schemas"]["CartLine"][];
            /** Subtotal */
            subtotal: number;
            /** @description With `cash`, the driver pays the subtotal at pickup. */
            paymentMethod: components["schemas"]["PaymentMethod"];
            /** Driverplate */
            driverPlate: string | null;
        };
        /**
         * PaymentMethod
         * @enum {string}
         */
        PaymentMethod: "wallet" | "cash";
        /**
         * PaymentReceipt
         * @description The history row of a transfer, QR payment or withdrawal, with the details of its source.
         */
        PaymentReceipt: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["TransactionType"];
            status: components["schemas"]["TransactionStatus"];
            /** Amount */
            amount: number;
            /** Iscredit */
            isCredit: boolean;
            source: components["schemas"]["TransactionSource"];
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /** Variant */
            variant: string | null;
            /** Title */
            title: string | null;
            /** Note */
            note: string | null;
            /** Counterpartyname */
            counterpartyName: string | null;
            /** Counterpartyphone */
            counterpartyPhone: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            qrPayment: components["schemas"]["QrPaymentDetails"] | null;
            bankAccount: components["schemas"]["BankAccountResponse"] | null;
        };
        /** PaymentResult */
        PaymentResult: {
            /** Reference */
            reference: string;
            /**
             * Status
             * @enum {string}
             */
            status: "not_received" | "pending" | "success" | "failed";
            /** Token */
            token?: string | null;
            /** @default rejected */
            failureReason?: components["schemas"]["FailureReason"];
            /**
             * @default {
             *       "periods": []
             *     }
             */
            details?: components["schemas"]["AccountDetails"];
        };
        /**
         * PayoutStatus
         * @description The statuses `success` and `failed` are final. `amount` is required with `success`.
         */
        PayoutStatus: {
            /**
             * Reference
             * Format: uuid
             */
            reference: string;
            /**
             * Status
             * @enum {string}
             */
            status: "not_received" | "pending" | "success" | "failed";
            /** Amount */
            amount?: number | null;
        };
        /** PinConfirmation */
        PinConfirmation: {
            /** Pin */
            pin: string;
        };
        /** PinReset */
        PinReset: {
            /** Code */
            code: string;
            /** Pin */
            pin: string;
        };
        /** PinUpdate */
        PinUpdate: {
            /** Pin */
            pin: string;
            /** Currentpin */
            currentPin?: string | null;
        };
        /** PingMessage */
        PingMessage: {
            /**
             * Type
             * @constant
             */
            type: "ping";
            /** Data */
            data: {
                [key: string]: unknown;
            };
        };
        /**
         * PlaceCategory
         * @enum {string}
         */
        PlaceCategory: "street" | "area" | "station" | "bus_stop" | "airport" | "mall" | "hospital" | "education" | "worship" | "food" | "shop" | "hotel" | "park" | "landmark" | "office" | "other";
        /** PlaceResponse */
        PlaceResponse: {
            /** Name */
            name: string;
            /** Address */
            address: string;
            category: components["schemas"]["PlaceCategory"];
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /**
             * Distancemeters
             * @description Straight-line distance from the request's lat and lng.
             */
            distanceMeters: number | null;
        };
        /** PongEvent */
        PongEvent: {
            /**
             * Type
             * @default pong
             * @constant
             */
            type: "pong";
            /** Data */
            data: {
                [key: string]: unknown;
            };
        };
        /** ProfileResponse */
        ProfileResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Phone */
            phone: string;
            /** Name */
            name: string;
            /** Email */
            email: string | null;
            language: components["schemas"]["Language"];
            /** Haspin */
            hasPin: boolean;
            /** Biometricenabled */
            biometricEnabled: boolean;
            /** Isridecodeenabled */
            isRideCodeEnabled: boolean;
            /** Isdriver */
            isDriver: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Deletionrequestedat */
            deletionRequestedAt: string | null;
        };
        /**
         * ProfileUpdate
         * @description An omitted field keeps its value. A null `email` removes the address.
         */
        ProfileUpdate: {
            /** Name */
            name?: string | null;
            /** Email */
            email?: string | null;
            language?: components["schemas"]["Language"] | null;
            /** Isridecodeenabled */
            isRideCodeEnabled?: boolean | null;
        };
        /** ProgressResponse */
        ProgressResponse: {
            /** Episodeno */
            episodeNo: number;
            /** Positions */
            positionS: number;
            /**
             * Watchedat
             * Format: date-time
             */
            watchedAt: string;
        };
        /** ProgressUpdate */
        ProgressUpdate: {
            /** Episodeno */
            episodeNo: number;
            /** Positions */
            positionS: number;
            /**
             * Watchedat
             * Format: date-time
             */
            watchedAt: string;
        };
        /** PromoDiscount */
        PromoDiscount: {
            /** Code */
            code: string;
            /** Discount */
            discount: number;
        };
        /**
         * PromoOffer
         * @description What a promo saves on one order, or why it does not apply.
         */
        PromoOffer: {
            promo: components["schemas"]["PromoResponse"];
            /** Discount */
            discount: number;
            /** Errorcode */
            errorCode: string | null;
            /** Missingamount */
            missingAmount: number | null;
        };
        /** PromoPage */
        PromoPage: {
            /** Items */
            items: components["schemas"]["PromoResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Expiresinseconds
             * @description Time until the requested date ends in the service's time zone.
             */
            expiresInSeconds: number;
        };
        /** PromoResponse */
        PromoResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Code */
            code: string;
            /** Title */
            title: string;
            /** Discountpct */
            discountPct: number;
            /** Maxdiscount */
            maxDiscount: number;
            /** Minspend */
            minSpend: number;
            /** Services */
            services: components["schemas"]["OrderKind"][];
            /**
             * Validdate
             * Format: date
             */
            validDate: string;
            /** Peruserlimit */
            perUserLimit: number;
            /**
             * Remaininguses
             * @description How many more times the caller may use the promo.
             */
            remainingUses: number;
            /** Issoldout */
            isSoldOut: boolean;
        };
        /**
         * PushPlatform
         * @enum {string}
         */
        PushPlatform: "android" | "ios";
        /** PushTokenRequest */
        PushTokenRequest: {
            /** Token */
            token: string;
            platform: components["schemas"]["PushPlatform"];
        };
        /**
         * QrInquiryRequest
         * @description `amount` is for a code that has none, and `tip` for a code that asks for one.
         */
        QrInquiryRequest: {
            /** Payload */
            payload: string;
            /** Amount */
            amount?: number | null;
            /**
             * Tip
             * @default 0
             */
            tip?: number;
        };
        /**
         * QrInquiryResponse
         * @description For another user's code, `merchantName` is the masked name and the payment is a transfer.
         */
        QrInquiryResponse: {
            /**
             * Payeetype
             * @enum {string}
             */
            payeeType: "merchant" | "user";
            /** Merchantname */
            merchantName: string;
            /** Merchantcity */
            merchantCity: string | null;
            /** Ispayable */
            isPayable: boolean;
            /** Isamountfixed */
            isAmountFixed: boolean;
            /** Istiprequested */
            isTipRequested: boolean;
            /** Amount */
            amount: number | null;
            /** Tip */
            tip: number;
            /** Fee */
            fee: number;
            /** Total */
            total: number | null;
        };
        /** QrPaymentDetails */
        QrPaymentDetails: {
            /** Amount */
            amount: number;
            /** Tip */
            tip: number;
            /** Fee */
            fee: number;
            /** Billnumber */
            billNumber: string | null;
        };
        /** QrPaymentRequest */
        QrPaymentRequest: {
            /** Pin */
            pin?: string | null;
            /** Biometriccredential */
            biometricCredential?: string | null;
            /** Payload */
            payload: string;
            /** Amount */
            amount?: number | null;
            /**
             * Tip
             * @default 0
             */
            tip?: number;
        };
        /** QuoteOption */
        QuoteOption: {
            /**
             * Quoteid
             * Format: uuid
             */
            quoteId: string;
            vehicle: components["schemas"]["Vehicle"];
            /** Distancekm */
            distanceKm: number;
            /** Durationseconds */
            durationSeconds: number;
            /** Polyline */
            polyline: string;
            /** Hastoll */
            hasToll: boolean;
            /**
             * Fare
             * @description Before the discount; for food, the delivery fee.
             */
            fare: number;
            /** Discount */
            discount: number;
            /** Total */
            total: number;
            /** Promocode */
            promoCode: string | null;
            /**
             * Promoerrorcode
             * @description Why the code gives no discount. Ordering it is refused.
             */
            promoErrorCode: string | null;
            /** Promoerrordetails */
            promoErrorDetails: {
                [key: string]: unknown;
            } | null;
            /**
             * Quoteidwithoutpromo
             * @description With a `promoErrorCode`, a quote at the same total that can be ordered.
             */
            quoteIdWithoutPromo: string | null;
            /** Expiresinseconds */
            expiresInSeconds: number;
        };
        /** RatingRequest */
        RatingRequest: {
            /** Rating */
            rating: number;
        };
        /** ReadReceipt */
        ReadReceipt: {
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /**
             * Readat
             * Format: date-time
             */
            readAt: string;
        };
        /** ReceivedTransfer */
        ReceivedTransfer: {
            /**
             * Transactionid
             * Format: uuid
             */
            transactionId: string;
            /** Amount */
            amount: number;
            /** Sendername */
            senderName: string;
        };
        /** RecipientRequest */
        RecipientRequest: {
            /** Phone */
            phone: string;
        };
        /** RecipientResponse */
        RecipientResponse: {
            /** Phone */
            phone: string;
            /** Maskedname */
            maskedName: string;
        };
        /** RejectionRequest */
        RejectionRequest: {
            /**
             * Reason
             * @description Shown to the customer.
             */
            reason: string;
        };
        /** RestaurantResponse */
        RestaurantResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            cuisine: components["schemas"]["Cuisine"];
            /** Address */
            address: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Photourl */
            photoUrl: string | null;
            /** Thumbnailurl */
            thumbnailUrl: string | null;
            /** Opensat */
            opensAt: string;
            /** Closesat */
            closesAt: string;
            /** Isacceptingorders */
            isAcceptingOrders: boolean;
            /** Isopen */
            isOpen: boolean;
        };
        /**
         * RestaurantStatus
         * @enum {string}
         */
        RestaurantStatus: "pending" | "confirmed" | "ready" | "rejected";
        /** RestaurantUpdate */
        RestaurantUpdate: {
            /** Isacceptingorders */
            isAcceptingOrders: boolean;
        };
        /** RevokedSessions */
        RevokedSessions: {
            /** Sessionids */
            sessionIds: string[];
        };
        /** RideQuote */
        RideQuote: {
            /**
             * Options
             * @description A vehicle without a route is left out.
             */
            options: components["schemas"]["QuoteOption"][];
        };
        /** RideQuoteRequest */
        RideQuoteRequest: {
            pickup: components["schemas"]["Location"];
            dropoff: components["schemas"]["Location"];
            /** Promocode */
            promoCode?: string | null;
        };
        /** RouteStep */
        RouteStep: {
            /**
             * Maneuvertype
             * @description OSRM maneuver type, such as depart, turn, roundabout or arrive.
             */
            maneuverType: string;
            /**
             * Maneuvermodifier
             * @description OSRM direction, such as left, slight right or uturn.
             */
            maneuverModifier: string | null;
            /** Streetname */
            streetName: string;
            /**
             * Distancemeters
             * @description Distance from this maneuver to the next.
             */
            distanceMeters: number;
            location: components["schemas"]["Coordinates"];
        };
        /** SafetyAlertRequest */
        SafetyAlertRequest: {
            /** @description Where the customer's phone is. */
            position?: components["schemas"]["Coordinates"] | null;
        };
        /** SafetyAlertResponse */
        SafetyAlertResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Contactname
             * @description Who gets the SMS; null without an emergency contact.
             */
            contactName: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** SavedBillRequest */
        SavedBillRequest: {
            /** Providercode */
            providerCode: string;
            /** Customernumber */
            customerNumber: string;
            /** Secondaryid */
            secondaryId?: string | null;
            /** Nickname */
            nickname: string;
        };
        /** SavedBillResponse */
        SavedBillResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            provider: components["schemas"]["BillProviderResponse"];
            /** Customernumber */
            customerNumber: string;
            /** Secondaryid */
            secondaryId: string | null;
            /** Nickname */
            nickname: string;
        };
        /** ServiceSpending */
        ServiceSpending: {
            service: components["schemas"]["SpendingService"];
            /** Amount */
            amount: number;
            /** Paymentcount */
            paymentCount: number;
        };
        /** SessionRevokedEvent */
        SessionRevokedEvent: {
            /**
             * Type
             * @default session:revoked
             * @constant
             */
            type: "session:revoked";
            data: components["schemas"]["RevokedSessions"];
        };
        /** ShareLinkResponse */
        ShareLinkResponse: {
            /** Url */
            url: string;
        };
        /** SignInResponse */
        SignInResponse: {
            /** Token */
            token: string;
            /** Isnew */
            isNew: boolean;
            user: components["schemas"]["ProfileResponse"];
        };
        /**
         * SpendingService
         * @enum {string}
         */
        SpendingService: "ride" | "food" | "courier" | "bill" | "qr_payment";
        /** SpendingSummary */
        SpendingSummary: {
            /**
             * Month
             * @description YYYY-MM in the server's time zone.
             */
            month: string;
            /**
             * Previousmonth
             * @description Null in the month in which the user registered.
             */
            previousMonth: string | null;
            /**
             * Nextmonth
             * @description Null in the current month.
             */
            nextMonth: string | null;
            /** Total */
            total: number;
            /** Promosavings */
            promoSavings: number;
            /**
             * Services
             * @description The services that were used, largest amount first.
             */
            services: components["schemas"]["ServiceSpending"][];
        };
        /**
         * Stop
         * @enum {string}
         */
        Stop: "pickup" | "dropoff";
        /** StoredResponse */
        StoredResponse: {
            /** Statuscode */
            statusCode: number;
            /** Body */
            body: {
                [key: string]: unknown;
            } | null;
        };
        /** SupportSubject */
        SupportSubject: {
            /**
             * Subjectid
             * Format: uuid
             */
            subjectId: string;
            /** @description Null for the account. */
            source: components["schemas"]["TransactionSource"] | null;
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /** Variant */
            variant: string | null;
            /** Title */
            title: string | null;
            /** Amount */
            amount: number;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /** Reasons */
            reasons: components["schemas"]["TicketReason"][];
            /**
             * Ticketid
             * @description The user's earlier report on this subject.
             */
            ticketId: string | null;
        };
        /** TicketMessage */
        TicketMessage: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Isfromoperator */
            isFromOperator: boolean;
            /** Text */
            text: string;
            /** Refundamount */
            refundAmount: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** TicketMessageRequest */
        TicketMessageRequest: {
            /** Text */
            text: string;
        };
        /**
         * TicketReason
         * @enum {string}
         */
        TicketReason: "wrong_charge" | "driver_conduct" | "customer_conduct" | "lost_item" | "wrong_items" | "damaged" | "not_received" | "money_not_received" | "unrecognized" | "wallet_frozen" | "app_problem" | "other";
        /** TicketRequest */
        TicketRequest: {
            /** Text */
            text: string;
            /**
             * Subjectid
             * Format: uuid
             * @description The id of an order, a wallet transaction or, for the account, the user.
             */
            subjectId: string;
            reason: components["schemas"]["TicketReason"];
        };
        /** TicketResponse */
        TicketResponse: {
            /**
             * Subjectid
             * Format: uuid
             */
            subjectId: string;
            /** @description Null for the account. */
            source: components["schemas"]["TransactionSource"] | null;
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /** Variant */
            variant: string | null;
            /** Title */
            title: string | null;
            /** Amount */
            amount: number;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            reason: components["schemas"]["TicketReason"];
            status: components["schemas"]["TicketStatus"];
            /** Hasunreadreply */
            hasUnreadReply: boolean;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Messages
             * @description The latest 100, oldest first.
             */
            messages: components["schemas"]["TicketMessage"][];
        };
        /**
         * TicketStatus
         * @enum {string}
         */
        TicketStatus: "open" | "answered" | "closed";
        /** TicketSummary */
        TicketSummary: {
            /**
             * Subjectid
             * Format: uuid
             */
            subjectId: string;
            /** @description Null for the account. */
            source: components["schemas"]["TransactionSource"] | null;
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /** Variant */
            variant: string | null;
            /** Title */
            title: string | null;
            /** Amount */
            amount: number;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            reason: components["schemas"]["TicketReason"];
            status: components["schemas"]["TicketStatus"];
            /** Hasunreadreply */
            hasUnreadReply: boolean;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** TicketUpdateEvent */
        TicketUpdateEvent: {
            /**
             * Type
             * @default support:update
             * @constant
             */
            type: "support:update";
            data: components["schemas"]["TicketSummary"];
        };
        /** TimelineEntry */
        TimelineEntry: {
            status: components["schemas"]["OrderStatus"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** TipOptions */
        TipOptions: {
            /**
             * Minamount
             * @default 1000
             */
            minAmount: number;
            /**
             * Maxamount
             * @default 100000
             */
            maxAmount: number;
            /**
             * Presets
             * @default [
             *       2000,
             *       5000,
             *       10000
             *     ]
             */
            presets: number[];
        };
        /** TipRequest */
        TipRequest: {
            /** Amount */
            amount: number;
        };
        /** TitleHighlights */
        TitleHighlights: {
            featured: components["schemas"]["TitleResponse"] | null;
            /** Recentlywatched */
            recentlyWatched: components["schemas"]["TitleResponse"][];
        };
        /** TitleResponse */
        TitleResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Synopsis */
            synopsis: string;
            genre: components["schemas"]["Genre"];
            /** Releaseyear */
            releaseYear: number | null;
            /** Posterurl */
            posterUrl: string | null;
            /** Episodes */
            episodes: components["schemas"]["EpisodeResponse"][];
            /** @description Of the episode that was watched last */
            progress: components["schemas"]["ProgressResponse"] | null;
        };
        /**
         * TokenType
         * @enum {string}
         */
        TokenType: "electricity_token" | "voucher_code" | "serial_number";
        /**
         * TopupChannel
         * @enum {string}
         */
        TopupChannel: "bca" | "mandiri" | "bri" | "bni" | "alfamart" | "indomaret";
        /** TopupInstructions */
        TopupInstructions: {
            channel: components["schemas"]["TopupChannel"];
            /** Paymentcode */
            paymentCode: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /**
         * TopupMethod
         * @enum {string}
         */
        TopupMethod: "virtual_account" | "retail_outlet";
        /** TopupOptions */
        TopupOptions: {
            /** Minamount */
            minAmount: number;
            /** Maxamount */
            maxAmount: number;
            /** Channelsbymethod */
            channelsByMethod: {
                [key: string]: components["schemas"]["TopupChannel"][];
            };
        };
        /**
         * TopupRequest
         * @description `channel` defaults to the method's first channel.
         */
        TopupRequest: {
            /** Amount */
            amount: number;
            method: components["schemas"]["TopupMethod"];
            channel?: components["schemas"]["TopupChannel"] | null;
        };
        /** TopupResponse */
        TopupResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Amount */
            amount: number;
            method: components["schemas"]["TopupMethod"];
            status: components["schemas"]["TransactionStatus"];
            /** Isexpired */
            isExpired: boolean;
            instructions: components["schemas"]["TopupInstructions"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** TransactionResponse */
        TransactionResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["TransactionType"];
            status: components["schemas"]["TransactionStatus"];
            /** Amount */
            amount: number;
            /** Iscredit */
            isCredit: boolean;
            source: components["schemas"]["TransactionSource"];
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /** Variant */
            variant: string | null;
            /** Title */
            title: string | null;
            /** Note */
            note: string | null;
            /** Counterpartyname */
            counterpartyName: string | null;
            /** Counterpartyphone */
            counterpartyPhone: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * TransactionSource
         * @description What a transaction's `ref_id` identifies.
         * @enum {string}
         */
        TransactionSource: "ride" | "food" | "courier" | "bill" | "qr_payment" | "transfer" | "topup" | "withdrawal" | "commission_debt" | "balance_forfeit" | "final_payout";
        /**
         * TransactionStatus
         * @enum {string}
         */
        TransactionStatus: "pending" | "success" | "failed";
        /**
         * TransactionType
         * @enum {string}
         */
        TransactionType: "topup" | "transfer_in" | "transfer_out" | "payment" | "refund" | "earning" | "tip" | "commission" | "withdrawal";
        /** TransferLimits */
        TransferLimits: {
            /** Minamount */
            minAmount: number;
            /** Maxamount */
            maxAmount: number;
            /** Dailylimit */
            dailyLimit: number;
            /** Remainingamount */
            remainingAmount: number;
        };
        /** TransferReceivedEvent */
        TransferReceivedEvent: {
            /**
             * Type
             * @default transfer:received
             * @constant
             */
            type: "transfer:received";
            data: components["schemas"]["ReceivedTransfer"];
        };
        /** TransferRequest */
        TransferRequest: {
            /** Pin */
            pin?: string | null;
            /** Biometriccredential */
            biometricCredential?: string | null;
            /** Recipientphone */
            recipientPhone: string;
            /** Amount */
            amount: number;
            /** Note */
            note?: string | null;
        };
        /**
         * Vehicle
         * @enum {string}
         */
        Vehicle: "motorcycle" | "car";
        /** VehicleRegistration */
        VehicleRegistration: {
            vehicle: components["schemas"]["Vehicle"];
            /** Model */
            model: string;
            /** Plate */
            plate: string;
            /**
             * Licencephoto
             * Format: binary
             */
            licencePhoto: string;
        };
        /** VehicleResponse */
        VehicleResponse: {
            vehicle: components["schemas"]["Vehicle"];
            /** Model */
            model: string;
            /** Plate */
            plate: string;
            approval: components["schemas"]["Approval"];
            /** Rejectionreason */
            rejectionReason: string | null;
            /**
             * Services
             * @description The services that this vehicle can perform.
             */
            services: components["schemas"]["OrderKind"][];
        };
        /** VerifyRequest */
        VerifyRequest: {
            /** Phone */
            phone: string;
            /** Code */
            code: string;
        };
        /** WalletResponse */
        WalletResponse: {
            /** Balance */
            balance: number;
            /** Heldamount */
            heldAmount: number;
            /** Commissiondebt */
            commissionDebt: number;
            /** Version */
            version: number;
            /**
             * Status
             * @enum {string}
             */
            status: "active" | "frozen";
            /** Frozenforseconds */
            frozenForSeconds: number | null;
            /** Payoutsblockedforseconds */
            payoutsBlockedForSeconds: number | null;
        };
        /** WalletTotals */
        WalletTotals: {
            /** Balance */
            balance: number;
            /** Heldamount */
            heldAmount: number;
            /** Commissiondebt */
            commissionDebt: number;
            /** Version */
            version: number;
        };
        /** WalletUpdateEvent */
        WalletUpdateEvent: {
            /**
             * Type
             * @default wallet:update
             * @constant
             */
            type: "wallet:update";
            data: components["schemas"]["WalletTotals"];
        };
        /** WithdrawalOptions */
        WithdrawalOptions: {
            /** Banks */
            banks: components["schemas"]["Bank"][];
            /** Recentaccounts */
            recentAccounts: components["schemas"]["BankAccountResponse"][];
        };
        /**
         * WithdrawalRequest
         * @description `holderName` is the name from the inquiry, which the user has confirmed.
         */
        WithdrawalRequest: {
            bank: components["schemas"]["Bank"];
            /** Accountnumber */
            accountNumber: string;
            /** Holdername */
            holderName: string;
            /** Amount */
            amount: number;
            /** Pin */
            pin: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProfileResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProfileResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listAddresses: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_AddressResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createAddress: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddressRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AddressResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateAddress: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                address_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddressRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AddressResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAddress: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                address_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CodeResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifyCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStoredResponse: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoredResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listBillProviders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_BillProviderResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listBillProducts: {
        parameters: {
            query: {
                category: components["schemas"]["BillCategory"];
                providerCode?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_BillProductResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    lookUpBillAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BillAccountRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountDetails"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createBillInquiry: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BillInquiryRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BillInquiryResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listBillPayments: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_BillPaymentResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createBillPayment: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BillPaymentRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BillPaymentResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getBillPayment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                payment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BillPaymentResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listSavedBills: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SavedBillResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    saveBill: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SavedBillRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedBillResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteSavedBill: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                saved_bill_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receiveBillPaymentResult: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PaymentResult"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listMessages: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sendMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    markMessagesRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportData: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        [key: string]: unknown;
                    };
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getDeletionStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionStatus"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestDeletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["DeletionConfirmation"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancelDeletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listTitles: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TitleResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getTitleHighlights: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TitleHighlights"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getTitle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                title_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TitleResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    saveWatchProgress: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                title_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProgressUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    searchPlaces: {
        parameters: {
            query: {
                query: string;
                lat?: number | null;
                lng?: number | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_PlaceResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reverseGeocode: {
        parameters: {
            query: {
                lat: number;
                lng: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getMapManifest: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MapManifest"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getMapTile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                z: number;
                x: number;
                y: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/png": unknown;
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    registerPushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getDriver: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DriverResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    registerVehicle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["VehicleRegistration"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DriverResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    setAvailability: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AvailabilityRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DriverResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sendDriverLocation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LocationReport"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getOffer: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentOffer"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    acceptOffer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                offer_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    declineOffer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                offer_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    setJobStatus: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JobStatusRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancelJob: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JobCancellationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reportNoShow: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reportJobProblem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JobProblemRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getEarnings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EarningsResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listJobEarnings: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_JobEarningResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createRideQuote: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RideQuoteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RideQuote"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createCourierQuote: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CourierQuoteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuoteOption"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createFoodQuote: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FoodQuoteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FoodQuote"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createDropoffQuote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DropoffQuoteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DropoffQuote"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listOrders: {
        parameters: {
            query?: {
                state?: components["schemas"]["OrderState"] | null;
                kind?: components["schemas"]["OrderKind"] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_OrderResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createOrder: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrderRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listFrequentDestinations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_FrequentDestination_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getOrderRoute: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderRoute"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancelOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["CancellationRequest"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    changeDropoff: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DropoffChangeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    rateOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RatingRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    tipOrder: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TipRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listPartnerOrders: {
        parameters: {
            query?: {
                state?: components["schemas"]["OrderState"] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_PartnerOrder_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPartnerOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerOrder"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirmPartnerOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerOrder"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    markPartnerOrderReady: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerOrder"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    rejectPartnerOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RejectionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerOrder"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updatePartnerRestaurant: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RestaurantUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RestaurantResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPartnerMenu: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MenuResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updatePartnerMenuItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                menu_item_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MenuItemUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MenuItemResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPartnerBalance: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerBalance"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listPromos: {
        parameters: {
            query?: {
                date?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PromoPage"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    rankPromos: {
        parameters: {
            query: {
                service: components["schemas"]["OrderKind"];
                /** @description The order's total before any discount. */
                total: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_PromoOffer_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPromoDiscount: {
        parameters: {
            query: {
                code: string;
                service: components["schemas"]["OrderKind"];
                /** @description The order's total before any discount. */
                total: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PromoDiscount"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listRestaurants: {
        parameters: {
            query: {
                lat: number;
                lng: number;
                query?: string;
                cuisine?: components["schemas"]["Cuisine"] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_NearbyRestaurant_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getMenu: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                restaurant_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MenuResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getEmergencyContact: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentEmergencyContact"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    saveEmergencyContact: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmergencyContactRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentEmergencyContact"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteEmergencyContact: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    shareOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShareLinkResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revokeShareLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    raiseSafetyAlert: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SafetyAlertRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SafetyAlertResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSpendingSummary: {
        parameters: {
            query?: {
                month?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SpendingSummary"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSupportSubject: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                subject_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SupportSubject"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listTickets: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TicketSummary_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createTicket: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TicketResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getTicket: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                ticket_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TicketResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sendTicketMessage: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path: {
                ticket_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketMessageRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TicketResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    markTicketRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                ticket_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getOwnQrCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnQrCode"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createQrInquiry: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QrInquiryRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QrInquiryResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createQrPayment: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QrPaymentRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentReceipt"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPaymentReceipt: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                transaction_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentReceipt"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getWallet: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WalletResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listTransactions: {
        parameters: {
            query?: {
                type?: components["schemas"]["TransactionType"][] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TransactionResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getTransaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                transaction_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TransactionResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    setPin: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PinUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifyPin: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PinConfirmation"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resetPin: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PinReset"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createBiometricCredential: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PinConfirmation"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BiometricCredentialResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteBiometricCredential: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getTopupOptions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TopupOptions"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createTopup: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TopupRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TopupResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getTopup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                topup_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TopupResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receiveChargeStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChargeStatus"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getTransferLimits: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TransferLimits"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    lookUpRecipient: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecipientRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecipientResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listRecentRecipients: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_RecipientResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createTransfer: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TransferRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentReceipt"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getWithdrawalOptions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WithdrawalOptions"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    inquireBankAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BankAccountRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BankAccountInquiry"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createWithdrawal: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WithdrawalRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentReceipt"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receivePayoutStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PayoutStatus"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a provider failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}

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
         * @description A failure and its refund commit together, so no payment rests in a failed status.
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
        /**
         * Cuisine
         * @enum {string}
         */
        Cuisine: "indonesian" | "padang" | "chicken" | "noodles" | "satay" | "seafood" | "chinese" | "japanese" | "korean" | "western" | "healthy" | "snacks" | "drinks" | "other";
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
        ErrorCode: "address_limit_reached" | "amount_above_maximum" | "amount_below_minimum" | "balance_cap_exceeded" | "bill_already_paid" | "bill_inquiry_expired" | "bill_inquiry_used" | "bill_payment_in_progress" | "bill_payment_not_pending" | "bill_price_changed" | "bill_product_unavailable" | "biller_unavailable" | "biometric_credential_invalid" | "code_attempts_exceeded" | "code_expired" | "current_pin_required" | "customer_number_unknown" | "daily_limit_exceeded" | "deletion_pending" | "duplicate_bill_payment" | "idempotency_key_reused" | "insufficient_balance" | "internal_error" | "invalid_customer_number" | "invalid_image" | "invalid_phone_number" | "invalid_request" | "method_not_allowed" | "mobile_operator_mismatch" | "no_route" | "not_found" | "payload_too_large" | "payouts_blocked" | "pin_not_set" | "point_too_far_from_road" | "promo_below_min_spend" | "promo_limit_reached" | "promo_not_valid_today" | "promo_sold_out" | "promo_unknown" | "promo_wrong_service" | "rate_limited" | "saved_bill_limit_reached" | "service_unavailable" | "topup_amount_mismatch" | "topup_below_minimum" | "unauthorized" | "unknown_bill_provider" | "wallet_frozen" | "wallet_suspended" | "weak_pin" | "wrong_code" | "wrong_pin";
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
        /**
         * Genre
         * @enum {string}
         */
        Genre: "action" | "comedy" | "drama" | "family" | "horror" | "mystery" | "romance" | "science_fiction" | "thriller";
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
         * Language
         * @enum {string}
         */
        Language: "id" | "en";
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
            /**
             * Opensat
             * Format: time
             */
            opensAt: string;
            /**
             * Closesat
             * Format: time
             */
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
        /**
         * OrderKind
         * @enum {string}
         */
        OrderKind: "ride" | "food" | "courier";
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
        /** Page[NearbyRestaurant] */
        Page_NearbyRestaurant_: {
            /** Items */
            items: components["schemas"]["NearbyRestaurant"][];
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
        /** Page[SavedBillResponse] */
        Page_SavedBillResponse_: {
            /** Items */
            items: components["schemas"]["SavedBillResponse"][];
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
            /**
             * Opensat
             * Format: time
             */
            opensAt: string;
            /**
             * Closesat
             * Format: time
             */
            closesAt: string;
            /** Isacceptingorders */
            isAcceptingOrders: boolean;
            /** Isopen */
            isOpen: boolean;
        };
        /** RevokedSessions */
        RevokedSessions: {
            /** Sessionids */
            sessionIds: string[];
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
        /** SignInResponse */
        SignInResponse: {
            /** Token */
            token: string;
            /** Isnew */
            isNew: boolean;
            user: components["schemas"]["ProfileResponse"];
        };
        /** StoredResponse */
        StoredResponse: {
            /** Statuscode */
            statusCode: number;
            /** Body */
            body: {
                [key: string]: unknown;
            } | null;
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
        TransactionSource: "ride" | "food" | "courier" | "bill" | "qr_payment" | "transfer" | "topup" | "withdrawal" | "commission_debt" | "balance_forfeit";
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
}

from serba.infrastructure.errors import ApiError, ConflictError, InvalidInputError


class UnknownBillProviderError(InvalidInputError):
    code = "unknown_bill_provider"
    message_template = "provider_code={provider_code} is not in the catalogue"


class InvalidCustomerNumberError(InvalidInputError):
    code = "invalid_customer_number"
    message_template = "customerNumber must have min_length={min_length} to max_length={max_length} digits"


class MobileOperatorMismatchError(ConflictError):
    code = "mobile_operator_mismatch"
    message_template = "The prefix of customerNumber does not belong to provider_name={provider_name}"


class CustomerNumberUnknownError(ConflictError):
    code = "customer_number_unknown"
    message_template = "provider_code={provider_code} has no account with this customerNumber"


class BillAlreadyPaidError(ConflictError):
    code = "bill_already_paid"
    message_template = "provider_code={provider_code} reports no outstanding bill for this customerNumber"


class BillerUnavailableError(ApiError):
    status_code = 503
    code = "biller_unavailable"
    message_template = "The biller did not answer the inquiry for provider_code={provider_code}"


class BillProductUnavailableError(ConflictError):
    code = "bill_product_unavailable"
    message_template = "product_code={product_code} is not on sale in this category"


class BillPriceChangedError(ConflictError):
    code = "bill_price_changed"
    message_template = "total={total} differs from expected_total={expected_total}"


class BillInquiryExpiredError(ConflictError):
    code = "bill_inquiry_expired"
    message_template = "inquiry_id={inquiry_id} has expired"


class BillInquiryUsedError(ConflictError):
    code = "bill_inquiry_used"
    message_template = "inquiry_id={inquiry_id} already has a payment"


class DuplicateBillPaymentError(ConflictError):
    code = "duplicate_bill_payment"
    message_template = "This category and customerNumber were just paid; retry_after_seconds={retry_after_seconds}"


class BillPaymentInProgressError(ConflictError):
    code = "bill_payment_in_progress"
    message_template = "A payment of this customerNumber's bill at provider_code={provider_code} is still pending"


class BillPaymentNotPendingError(ConflictError):
    code = "bill_payment_not_pending"
    message_template = "payment_id={payment_id} already has status={status}"


class SavedBillLimitError(ConflictError):
    code = "saved_bill_limit_reached"
    message_template = "The user already has max_count={max_count} saved bills"

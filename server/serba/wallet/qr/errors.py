from serba.infrastructure.errors import ConflictError, InvalidInputError


class QrNotRecognizedError(InvalidInputError):
    code = "qr_not_recognized"
    message_template = "payload is not in the QRIS format"


class QrDamagedError(InvalidInputError):
    code = "qr_damaged"
    message_template = "payload is a damaged QRIS code: {reason}"


class QrCurrencyUnsupportedError(ConflictError):
    code = "qr_currency_unsupported"
    message_template = "currency={currency} is not the rupiah"


class QrTransferUnsupportedError(ConflictError):
    code = "qr_transfer_unsupported"
    message_template = "payload is another provider's transfer or cash code"


class QrMerchantUnknownError(ConflictError):
    code = "qr_merchant_unknown"
    message_template = "merchant_name={merchant_name} is not a registered merchant"


class QrAlreadyPaidError(ConflictError):
    code = "qr_already_paid"
    message_template = "The dynamic code has already been paid"


class QrAmountInvalidError(InvalidInputError):
    code = "qr_amount_invalid"
    message_template = "amount or tip does not fit the code: {reason}"

from serba.infrastructure.errors import ConflictError, InvalidInputError


class InvalidPhoneNumberError(InvalidInputError):
    code = "invalid_phone_number"
    message_template = "phone is not an Indonesian mobile number: reason={reason}"


class AddressLimitReachedError(ConflictError):
    code = "address_limit_reached"
    message_template = "The user already has max_count={max_count} saved addresses"

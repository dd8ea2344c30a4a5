from typing import Annotated

import phonenumbers
from pydantic import Field

from serba.infrastructure.schemas import Text
from serba.users.errors import InvalidPhoneNumberError

REGION_CODE = "ID"
COUNTRY_CODE = 62

TypedPhoneNumber = Annotated[Text, Field(min_length=1, max_length=40)]


def normalize_phone_number(typed_number: str) -> str:
    """Return the E.164 form of an Indonesian mobile number as a user types or pastes it."""
    visible_number = "".join(character for character in typed_number if character.isprintable())
    try:
        number = phonenumbers.parse(visible_number, REGION_CODE)
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneNumberError(reason="malformed") from error
    if number.country_code != COUNTRY_CODE:
        raise InvalidPhoneNumberError(reason="foreign")
    if not phonenumbers.is_valid_number(number):
        raise InvalidPhoneNumberError(reason="malformed")
    if phonenumbers.number_type(number) != phonenumbers.PhoneNumberType.MOBILE:
        raise InvalidPhoneNumberError(reason="not_mobile")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)

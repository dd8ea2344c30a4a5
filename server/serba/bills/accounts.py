import re
from dataclasses import dataclass

from serba.bills.catalogue import BillProvider, NumberFormat, NumberType
from serba.bills.errors import InvalidCustomerNumberError, MobileOperatorMismatchError
from serba.infrastructure.errors import InvalidRequestError
from serba.infrastructure.separators import remove_separators
from serba.users.phone_numbers import COUNTRY_CODE, normalize_phone_number


@dataclass(frozen=True)
class CustomerAccount:
    """A validated customer number at one provider."""

    provider: BillProvider
    customer_number: str
    secondary_id: str | None


def normalize_customer_number(number_format: NumberFormat, typed_number: str) -> str:
    """Return digits only. A phone number takes its national form, which starts with 08."""
    if number_format.type == NumberType.PHONE:
        return normalize_phone_number(typed_number).replace(f"+{COUNTRY_CODE}", "0")
    number = remove_separators(typed_number)
    if not re.fullmatch(f"[0-9]{{{number_format.min_length},{number_format.max_length}}}", number):
        raise InvalidCustomerNumberError(min_length=number_format.min_length, max_length=number_format.max_length)
    return number


def parse_account(provider: BillProvider, typed_number: str, secondary_id: str | None) -> CustomerAccount:
    number = normalize_customer_number(provider.number_format, typed_number)
    if provider.phone_prefixes and not number.startswith(provider.phone_prefixes):
        raise MobileOperatorMismatchError(provider_name=provider.name)
    if provider.has_secondary_id and secondary_id is None:
        raise InvalidRequestError(fields={"body.secondaryId": f"Required for provider_code={provider.code}"})
    return CustomerAccount(provider, number, secondary_id if provider.has_secondary_id else None)

from typing import Annotated

from pydantic import BeforeValidator, Field

from serba.infrastructure.schemas import Amount, RequestModel, ResponseModel, SixDigits, Text
from serba.infrastructure.separators import remove_separators
from serba.wallet.withdrawals.models import Bank


def normalize_account_number(value: object) -> object:
    return remove_separators(value) if isinstance(value, str) else value


AccountNumber = Annotated[
    str, Field(pattern=r"^[0-9]{6,20}$", max_length=20), BeforeValidator(normalize_account_number)
]


class BankAccountRequest(RequestModel):
    bank: Bank
    account_number: AccountNumber


class BankAccountResponse(ResponseModel):
    bank: Bank
    account_number: str
    holder_name: str


class BankAccountInquiry(BankAccountResponse):
    is_own_name: bool


class WithdrawalOptions(ResponseModel):
    banks: list[Bank]
    recent_accounts: list[BankAccountResponse]


class WithdrawalRequest(BankAccountRequest):
    """`holderName` is the name from the inquiry, which the user has confirmed."""

    holder_name: Annotated[Text, Field(min_length=1, max_length=200)]
    amount: Amount
    pin: SixDigits

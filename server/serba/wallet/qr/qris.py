"""The meaning of the QRIS tags."""

import re
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from math import ceil

from serba.wallet.qr.emv import decode_fields, decode_payload, encode_fields
from serba.wallet.qr.errors import QrDamagedError

RUPIAH_CURRENCY = "360"
NATIONAL_NETWORK = "ID.CO.QRIS.WWW"
NATIONAL_NETWORKS = [NATIONAL_NETWORK, "ID.OR.GPNQR.WWW"]
SERBA_NETWORK = "ID.SERBA.WWW"
ACCOUNT_TEMPLATE_TAGS = [str(tag) for tag in range(26, 52)]
TRANSFER_PURPOSES = {"BOOK", "DMCT", "XBCT", "CWDL", "CDPT"}
MAX_NAME_LENGTH = 25
MAX_CITY_LENGTH = 15
DECIMAL_PATTERN = re.compile(r"[0-9]{1,13}(\.[0-9]{0,12})?|\.[0-9]{1,12}")


class Tag(StrEnum):
    INITIATION_METHOD = "01"
    ACQUIRER_ACCOUNT = "26"
    TRANSFER_ACCOUNT = "40"
    NATIONAL_ACCOUNT = "51"
    CATEGORY_CODE = "52"
    CURRENCY = "53"
    AMOUNT = "54"
    TIP_MODE = "55"
    FIXED_FEE = "56"
    PERCENT_FEE = "57"
    COUNTRY = "58"
    MERCHANT_NAME = "59"
    MERCHANT_CITY = "60"
    ADDITIONAL_DATA = "62"


class Subtag(StrEnum):
    NETWORK = "00"
    BILL_NUMBER = "01"
    ACCOUNT_ID = "02"
    PURPOSE = "08"


class InitiationMethod(StrEnum):
    STATIC = "11"
    DYNAMIC = "12"


class TipMode(StrEnum):
    PROMPT = "01"
    FIXED = "02"
    PERCENT = "03"


@dataclass(frozen=True)
class QrisCode:
    is_dynamic: bool
    is_transfer: bool
    merchant_name: str
    merchant_city: str
    currency: str
    nmid: str | None
    serba_account_id: str | None
    bill_number: str | None
    amount: Decimal | None
    is_tip_requested: bool
    fixed_fee: Decimal | None
    percent_fee: Decimal | None

    def calculate_fee(self, amount: int) -> int:
        """Round up to a whole rupiah."""
        return ceil(amount * self.percent_fee / 100 if self.percent_fee else self.fixed_fee or 0)


def get_required_value(fields: dict[str, str], tag: Tag) -> str:
    if not (value := fields.get(tag, "").strip()):
        raise QrDamagedError(reason=f"tag={tag} is missing")
    return value


def parse_decimal(fields: dict[str, str], tag: Tag) -> Decimal:
    value = get_required_value(fields, tag)
    if not DECIMAL_PATTERN.fullmatch(value) or Decimal(value) == 0:
        raise QrDamagedError(reason=f"tag={tag} is not a positive number")
    return Decimal(value)


def parse_account_ids(fields: dict[str, str]) -> dict[str | None, str | None]:
    """Return the payee's id in each network."""
    templates = [decode_fields(fields[tag]) for tag in ACCOUNT_TEMPLATE_TAGS if tag in fields]
    return {template.get(Subtag.NETWORK): template.get(Subtag.ACCOUNT_ID) for template in templates}


def parse_qris(payload: str) -> QrisCode:
    fields = decode_payload(payload)
    account_ids = parse_account_ids(fields)
    additional_data = decode_fields(fields.get(Tag.ADDITIONAL_DATA, ""))
    bill_number = additional_data.get(Subtag.BILL_NUMBER)
    tip_mode = fields.get(Tag.TIP_MODE)
    return QrisCode(
        is_dynamic=fields.get(Tag.INITIATION_METHOD) == InitiationMethod.DYNAMIC,
        is_transfer=Tag.TRANSFER_ACCOUNT in fields and additional_data.get(Subtag.PURPOSE) in TRANSFER_PURPOSES,
        merchant_name=get_required_value(fields, Tag.MERCHANT_NAME),
        merchant_city=get_required_value(fields, Tag.MERCHANT_CITY),
        currency=get_required_value(fields, Tag.CURRENCY),
        nmid=next((account_ids[network] for network in NATIONAL_NETWORKS if network in account_ids), None),
        serba_account_id=account_ids.get(SERBA_NETWORK),
        # "***" leaves the value to the payer's app.
        bill_number=None if bill_number == "***" else bill_number,
        amount=parse_decimal(fields, Tag.AMOUNT) if Tag.AMOUNT in fields else None,
        is_tip_requested=tip_mode == TipMode.PROMPT,
        fixed_fee=parse_decimal(fields, Tag.FIXED_FEE) if tip_mode == TipMode.FIXED else None,
        percent_fee=parse_decimal(fields, Tag.PERCENT_FEE) if tip_mode == TipMode.PERCENT else None,
    )


def build_static_fields(*, network: str, account_id: str, name: str, city: str) -> dict[str, str]:
    account_tag = Tag.NATIONAL_ACCOUNT if network in NATIONAL_NETWORKS else Tag.ACQUIRER_ACCOUNT
    return {
        Tag.INITIATION_METHOD: InitiationMethod.STATIC,
        account_tag: encode_fields({Subtag.NETWORK: network, Subtag.ACCOUNT_ID: account_id}),
        Tag.CATEGORY_CODE: "0000",
        Tag.CURRENCY: RUPIAH_CURRENCY,
        Tag.COUNTRY: "ID",
        Tag.MERCHANT_NAME: name[:MAX_NAME_LENGTH],
        Tag.MERCHANT_CITY: city[:MAX_CITY_LENGTH],
    }

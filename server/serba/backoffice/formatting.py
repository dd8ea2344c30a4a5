"""Values as the text that operators read."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.notifications.service import format_rupiah

SHORT_ID_LENGTH = 8
IRREGULAR_LABELS = {"topup": "Top-up", "qr_payment": "QR payment", "tickets": "Help request"}
# The form fields whose names do not read as labels.
FIELD_LABELS = {
    "discount_pct": "Discount (%)",
    "duration_s": "Duration (seconds)",
    "hls_url": "HLS address",
    "is_active": "Accepts Serba",
    "is_listed": "Listed in the app",
    "lat": "Latitude",
    "lng": "Longitude",
    "max_discount": "Maximum discount",
    "min_spend": "Minimum spend",
    "nmid": "NMID",
    "no": "Number",
    "per_user_limit": "Uses per user",
    "total_quota": "Uses in total",
    "valid_date": "Valid on",
}
MONEY_FIELDS = {"amount", "max_discount", "min_spend", "price", "reimbursement"}


def format_label(name: str) -> str:
    return IRREGULAR_LABELS.get(name) or name.replace("_", " ").replace("-", " ").capitalize()


def format_field_name(name: str) -> str:
    return FIELD_LABELS.get(name) or format_label(name.removeprefix("is_"))


def format_short_id(record_id: UUID) -> str:
    return record_id.hex[:SHORT_ID_LENGTH].upper()


def format_money(amount: int) -> str:
    return f"{'-' if amount < 0 else ''}{format_rupiah(abs(amount))}"


def format_value(uow: UnitOfWork, value: object) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "Yes" if value else "No"
        case StrEnum():
            return format_label(value)
        case datetime():
            return f"{value.astimezone(uow.settings.timezone):%d %b %Y, %H:%M}"
        case date():
            return f"{value:%d %b %Y}"
        case list():
            return ", ".join(format_label(item) for item in value)
        case _:
            return str(value)

"""The categories and providers that can be paid. The app builds its one bill form from this data."""

from dataclasses import dataclass
from enum import StrEnum

from serba.bills.errors import UnknownBillProviderError


class BillCategory(StrEnum):
    MOBILE_CREDIT = "mobile_credit"
    ELECTRICITY = "electricity"
    INSURANCE = "insurance"
    WATER = "water"
    INTERNET = "internet"
    GAS = "gas"
    TV = "tv"
    EMONEY = "emoney"
    GAME_VOUCHER = "game_voucher"


class NumberType(StrEnum):
    PHONE = "phone"
    METER = "meter"
    CUSTOMER = "customer"
    MEMBER = "member"
    CARD = "card"
    PLAYER = "player"


class TokenType(StrEnum):
    ELECTRICITY_TOKEN = "electricity_token"
    VOUCHER_CODE = "voucher_code"
    SERIAL_NUMBER = "serial_number"


@dataclass(frozen=True)
class NumberFormat:
    type: NumberType
    min_length: int
    max_length: int


@dataclass(frozen=True)
class BillProvider:
    """A prepaid provider sells products; a postpaid one is paid from an inquiry."""

    code: str
    category: BillCategory
    name: str
    number_format: NumberFormat
    is_prepaid: bool = False
    has_name_lookup: bool = False
    has_secondary_id: bool = False
    max_month_count: int | None = None
    phone_prefixes: tuple[str, ...] = ()
    token_type: TokenType = TokenType.SERIAL_NUMBER


PHONE_FORMAT = NumberFormat(NumberType.PHONE, 10, 13)


def define_mobile_operator(code: str, name: str, prefixes: str) -> BillProvider:
    return BillProvider(
        code, BillCategory.MOBILE_CREDIT, name, PHONE_FORMAT, is_prepaid=True, phone_prefixes=tuple(prefixes.split())
    )


def define_utility(category: BillCategory, code: str, name: str, min_length: int, max_length: int) -> BillProvider:
    return BillProvider(code, category, name, NumberFormat(NumberType.CUSTOMER, min_length, max_length))


def define_emoney_card(code: str, name: str) -> BillProvider:
    return BillProvider(code, BillCategory.EMONEY, name, NumberFormat(NumberType.CARD, 16, 16), is_prepaid=True)


def define_emoney_wallet(code: str, name: str) -> BillProvider:
    return BillProvider(code, BillCategory.EMONEY, name, PHONE_FORMAT, is_prepaid=True, has_name_lookup=True)


def define_game(code: str, name: str, *, has_secondary_id: bool = False) -> BillProvider:
    return BillProvider(
        code,
        BillCategory.GAME_VOUCHER,
        name,
        NumberFormat(NumberType.PLAYER, 6, 13),
        is_prepaid=True,
        has_name_lookup=True,
        has_secondary_id=has_secondary_id,
    )


def define_voucher(code: str, name: str) -> BillProvider:
    return BillProvider(
        code, BillCategory.GAME_VOUCHER, name, PHONE_FORMAT, is_prepaid=True, token_type=TokenType.VOUCHER_CODE
    )


PROVIDERS = [
    define_mobile_operator("telkomsel", "Telkomsel", "0811 0812 0813 0821 0822 0823 0851 0852 0853"),
    define_mobile_operator("indosat", "Indosat", "0814 0815 0816 0855 0856 0857 0858"),
    define_mobile_operator("xl", "XL", "0817 0818 0819 0859 0877 0878 0879"),
    define_mobile_operator("axis", "Axis", "0831 0832 0833 0837 0838"),
    define_mobile_operator("tri", "Tri", "0895 0896 0897 0898 0899"),
    define_mobile_operator("smartfren", "Smartfren", "0881 0882 0883 0884 0885 0886 0887 0888 0889"),
    BillProvider(
        "pln_prepaid",
        BillCategory.ELECTRICITY,
        "PLN Prabayar",
        NumberFormat(NumberType.METER, 11, 12),
        is_prepaid=True,
        has_name_lookup=True,
        token_type=TokenType.ELECTRICITY_TOKEN,
    ),
    define_utility(BillCategory.ELECTRICITY, "pln_postpaid", "PLN Pascabayar", 12, 12),
    BillProvider(
        "bpjs", BillCategory.INSURANCE, "BPJS Kesehatan", NumberFormat(NumberType.MEMBER, 13, 16), max_month_count=12
    ),
    define_utility(BillCategory.WATER, "pam_jakarta", "PAM Jaya Jakarta", 6, 12),
    define_utility(BillCategory.WATER, "pdam_bandung", "PDAM Kota Bandung", 6, 12),
    define_utility(BillCategory.WATER, "pdam_bekasi", "PDAM Kota Bekasi", 6, 12),
    define_utility(BillCategory.WATER, "pdam_depok", "PDAM Kota Depok", 6, 12),
    define_utility(BillCategory.WATER, "pdam_surabaya", "PDAM Kota Surabaya", 6, 12),
    define_utility(BillCategory.INTERNET, "indihome", "IndiHome", 10, 13),
    define_utility(BillCategory.INTERNET, "biznet", "Biznet Home", 8, 12),
    define_utility(BillCategory.INTERNET, "myrepublic", "MyRepublic", 6, 12),
    define_utility(BillCategory.INTERNET, "cbn", "CBN", 6, 12),
    define_utility(BillCategory.GAS, "pgn", "PGN", 8, 12),
    define_utility(BillCategory.TV, "mnc_vision", "MNC Vision", 10, 12),
    define_utility(BillCategory.TV, "transvision", "Transvision", 10, 12),
    define_utility(BillCategory.TV, "first_media", "First Media", 8, 12),
    define_emoney_wallet("dana", "DANA"),
    define_emoney_wallet("ovo", "OVO"),
    define_emoney_card("mandiri_emoney", "Mandiri e-money"),
    define_emoney_card("brizzi", "BRIZZI"),
    define_game("free_fire", "Free Fire"),
    define_game("mobile_legends", "Mobile Legends", has_secondary_id=True),
    define_voucher("google_play", "Google Play"),
    define_voucher("steam", "Steam Wallet"),
]
PROVIDERS_BY_CODE = {provider.code: provider for provider in PROVIDERS}


def list_providers(category: BillCategory) -> list[BillProvider]:
    return [provider for provider in PROVIDERS if provider.category == category]


def get_provider(provider_code: str) -> BillProvider:
    if provider_code not in PROVIDERS_BY_CODE:
        raise UnknownBillProviderError(provider_code=provider_code)
    return PROVIDERS_BY_CODE[provider_code]

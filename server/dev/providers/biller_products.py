"""The fake biller's price list."""

from serba.bills.catalogue import PROVIDERS, BillCategory, BillProvider
from serba.notifications.service import format_rupiah
from serba.providers.biller import BillerProduct

THOUSANDS_AND_FEE_BY_CATEGORY = {
    BillCategory.MOBILE_CREDIT: ([5, 10, 20, 25, 50, 100], 1_000),
    BillCategory.ELECTRICITY: ([20, 50, 100, 200, 500, 1_000], 2_500),
    BillCategory.EMONEY: ([20, 50, 100, 200, 300, 500], 1_500),
    BillCategory.GAME_VOUCHER: ([20, 50, 100, 250], 0),
}
DIAMOND_PRICES_BY_PROVIDER = {
    "free_fire": {70: 10_000, 140: 20_000, 355: 50_000, 720: 100_000},
    "mobile_legends": {86: 23_000, 172: 46_000, 257: 68_000, 706: 180_000},
}


def create_provider_products(provider: BillProvider) -> list[BillerProduct]:
    thousands, admin_fee = THOUSANDS_AND_FEE_BY_CATEGORY[provider.category]
    if diamond_prices := DIAMOND_PRICES_BY_PROVIDER.get(provider.code):
        offers = [(count, f"{count} Diamonds", price) for count, price in diamond_prices.items()]
    else:
        offers = [(count, format_rupiah(count * 1_000), count * 1_000) for count in thousands]
    return [
        BillerProduct(
            code=f"{provider.code}_{count}", provider_code=provider.code, name=name, amount=amount, admin_fee=admin_fee
        )
        for count, name, amount in offers
    ]


PRODUCTS = [product for provider in PROVIDERS if provider.is_prepaid for product in create_provider_products(provider)]

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from serba.bills.catalogue import PROVIDERS_BY_CODE, BillCategory, list_providers
from serba.bills.errors import BillProductUnavailableError
from serba.bills.models import BillProduct
from serba.infrastructure.pagination import MAX_PAGE_SIZE
from serba.infrastructure.unit_of_work import UnitOfWork

PRODUCTS_BY_PROVIDERS = select(BillProduct).where(BillProduct.provider_code.in_(bindparam("provider_codes")))


async def import_products(uow: UnitOfWork) -> None:
    """Replace the stored price list with the biller's, leaving out providers that the catalogue lacks."""
    products_by_code = {
        product.code: product.model_dump(by_alias=False)
        for product in await uow.providers.biller.list_products()
        if product.provider_code in PROVIDERS_BY_CODE and PROVIDERS_BY_CODE[product.provider_code].is_prepaid
    }
    await uow.session.execute(delete(BillProduct))
    if products_by_code:
        # A concurrent import may have inserted the same list.
        await uow.session.execute(insert(BillProduct).on_conflict_do_nothing(), list(products_by_code.values()))


async def list_products(uow: UnitOfWork, *, category: BillCategory, provider_code: str | None) -> list[BillProduct]:
    """Return products in the catalogue's provider order, cheapest first."""
    provider_codes = [provider.code for provider in list_providers(category) if provider_code in (None, provider.code)]
    products = await uow.session.scalars(PRODUCTS_BY_PROVIDERS, {"provider_codes": provider_codes})
    sorted_products = sorted(products, key=lambda product: (provider_codes.index(product.provider_code), product.total))
    return sorted_products[:MAX_PAGE_SIZE]


async def get_product(uow: UnitOfWork, *, category: BillCategory, product_code: str) -> BillProduct:
    product = await uow.session.get(BillProduct, product_code)
    if product is None or PROVIDERS_BY_CODE[product.provider_code].category != category:
        raise BillProductUnavailableError(product_code=product_code)
    return product

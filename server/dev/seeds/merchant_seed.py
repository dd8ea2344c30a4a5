from sqlalchemy import select

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.wallet.qr.merchants import upsert_merchant
from serba.wallet.qr.models import QrMerchant
from serba.wallet.qr.schemas import MerchantInput

MERCHANTS = [
    MerchantInput(nmid="ID1027000000001", name="Warung Bu Tini", city="Jakarta Pusat"),
    MerchantInput(nmid="ID1027000000002", name="Kopi Sudut Cikini", city="Jakarta Pusat"),
    MerchantInput(nmid="ID1027000000003", name="Apotek Sehat Sentosa", city="Jakarta Selatan"),
    MerchantInput(nmid="ID1027000000004", name="Soto Betawi Bang Udin", city="Jakarta Barat"),
]


async def seed_data(uow: UnitOfWork) -> None:
    if await uow.session.scalar(select(QrMerchant.id).limit(1)) is None:
        for merchant in MERCHANTS:
            await upsert_merchant(uow, merchant)

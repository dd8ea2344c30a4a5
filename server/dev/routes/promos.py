from fastapi import APIRouter

from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.promos.schemas import PromoInput, PromoTerms
from serba.promos.service import upsert_promo

router = APIRouter()


@router.post("/promos", status_code=201)
async def create_promo(body: PromoInput, uow: UnitOfWorkDep) -> PromoTerms:
    return PromoTerms.model_validate(await upsert_promo(uow, body))

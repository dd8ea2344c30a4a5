import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from sqlalchemy.exc import OperationalError

from dev.daily_promos import ensure_daily_promos
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import open_unit_of_work
from serba.promos.schemas import PromoInput, PromoTerms
from serba.promos.service import upsert_promo

logger = logging.getLogger(__name__)

RENEWAL_INTERVAL_SECONDS = 60


async def renew_daily_promos(resources: Resources) -> None:
    while True:
        await asyncio.sleep(RENEWAL_INTERVAL_SECONDS)
        try:
            async with open_unit_of_work(resources) as uow:
                await ensure_daily_promos(uow)
        except OperationalError:
            logger.exception("Renewing the sample promos failed")


@asynccontextmanager
async def run_promo_renewal(app: FastAPI) -> AsyncIterator[None]:
    """Unlike a simulator, renewal continues while the simulation is stopped."""
    task = asyncio.create_task(renew_daily_promos(app.state.resources))
    yield
    task.cancel()


router = APIRouter(lifespan=run_promo_renewal)


@router.post("/promos", status_code=201)
async def create_promo(body: PromoInput, uow: UnitOfWorkDep) -> PromoTerms:
    return PromoTerms.model_validate(await upsert_promo(uow, body))

from datetime import date, timedelta
from typing import Annotated

from fastapi import APIRouter, Query

from serba.auth.dependencies import CurrentUser
from serba.infrastructure.clock import get_day_start, get_remaining_seconds
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.pagination import Page
from serba.infrastructure.schemas import MAX_AMOUNT
from serba.pricing.schemas import OrderKind
from serba.promos.schemas import PromoCode, PromoDiscount, PromoOffer, PromoPage
from serba.promos.service import evaluate_promo, list_promo_offers, list_promo_usages, serialize_promo

router = APIRouter(prefix="/promos", tags=["promos"])

OrderTotal = Annotated[int, Query(ge=0, le=MAX_AMOUNT, description="The order's total before any discount.")]


@router.get("")
async def list_promos(
    user: CurrentUser,
    uow: UnitOfWorkDep,
    valid_date: Annotated[date | None, Query(alias="date", lt=date.max)] = None,
) -> PromoPage:
    """List the promos of `date`, which defaults to today."""
    valid_date = valid_date or uow.today
    usages = await list_promo_usages(uow, user=user, valid_date=valid_date)
    day_end = get_day_start(valid_date + timedelta(days=1), uow.settings.timezone)
    return PromoPage(
        items=[serialize_promo(usage) for usage in usages],
        expires_in_seconds=get_remaining_seconds(day_end, uow.now),
    )


@router.get("/offers")
async def rank_promos(service: OrderKind, total: OrderTotal, user: CurrentUser, uow: UnitOfWorkDep) -> Page[PromoOffer]:
    return Page(items=await list_promo_offers(uow, user=user, service=service, total=total))


@router.get("/discount")
async def get_promo_discount(
    code: PromoCode, service: OrderKind, total: OrderTotal, user: CurrentUser, uow: UnitOfWorkDep
) -> PromoDiscount:
    """Check a typed code without using it. A code that does not apply is refused with the reason."""
    evaluation = await evaluate_promo(uow, user=user, code=code, service=service, total=total)
    if evaluation.error:
        raise evaluation.error
    return PromoDiscount.model_validate(evaluation)

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from serba.infrastructure.hashing import compute_keyed_hash
from serba.infrastructure.pagination import MAX_PAGE_SIZE
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.pricing.schemas import OrderKind
from serba.promos.models import IS_UNUSED, REDEMPTION_COUNT, Promo, PromoRedemption
from serba.promos.rules import PromoEvaluation, PromoUsage, evaluate_usage
from serba.promos.schemas import PromoInput, PromoOffer, PromoResponse, PromoTerms
from serba.users.models import User

USAGES = select(
    Promo,
    select(func.count())
    .where(PromoRedemption.promo_id == Promo.id, PromoRedemption.phone_hash == bindparam("phone_hash"))
    .scalar_subquery(),
)
USAGES_BY_DAY = (
    USAGES.where(Promo.valid_date == bindparam("day")).order_by(Promo.created_at, Promo.code).limit(MAX_PAGE_SIZE)
)
USAGE_BY_CODE = USAGES.where(Promo.code == bindparam("code")).order_by(Promo.valid_date != bindparam("day")).limit(1)


def compute_phone_hash(uow: UnitOfWork, user: User) -> str:
    return compute_keyed_hash(uow.settings, f"promo:{user.phone}")


async def list_promo_usages(uow: UnitOfWork, *, user: User, valid_date: date) -> list[PromoUsage]:
    parameters = {"phone_hash": compute_phone_hash(uow, user), "day": valid_date}
    return [PromoUsage(*row) for row in await uow.session.execute(USAGES_BY_DAY, parameters)]


async def find_promo_usage(uow: UnitOfWork, *, user: User, code: str) -> PromoUsage | None:
    """Return today's promo with this upper-case code, or else one of another day."""
    parameters = {"phone_hash": compute_phone_hash(uow, user), "code": code, "day": uow.today}
    row = (await uow.session.execute(USAGE_BY_CODE, parameters)).first()
    return PromoUsage(*row) if row else None


async def evaluate_promo(uow: UnitOfWork, *, user: User, code: str, service: OrderKind, total: int) -> PromoEvaluation:
    usage = await find_promo_usage(uow, user=user, code=code)
    return evaluate_usage(usage, code=code, service=service, total=total, today=uow.today)


async def list_promo_offers(uow: UnitOfWork, *, user: User, service: OrderKind, total: int) -> list[PromoOffer]:
    """Rank today's promos: the largest saving first, then those closest to their minimum spend, then the rest."""
    usages = await list_promo_usages(uow, user=user, valid_date=uow.today)
    offers = [serialize_offer(usage, service=service, total=total, today=uow.today) for usage in usages]
    return sorted(offers, key=lambda offer: (-offer.discount, offer.missing_amount is None, offer.missing_amount or 0))


async def wait_for_redemptions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """FOR UPDATE waits for every redemption in progress, and holds back new ones until the transaction ends."""
    await session.execute(select(Promo.id).where(*conditions).with_for_update())


async def recount_redemptions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Call it in the transaction that sets a quota, because uses from before the quota count toward it."""
    await wait_for_redemptions(session, *conditions)
    await session.execute(update(Promo).where(*conditions).values(redemption_count=REDEMPTION_COUNT))


async def upsert_promo(uow: UnitOfWork, promo_input: PromoInput) -> Promo:
    await recount_redemptions(uow.session, Promo.code == promo_input.code, Promo.valid_date == promo_input.valid_date)
    values = promo_input.model_dump(by_alias=False)
    statement = insert(Promo).values(created_at=uow.now, **values)
    statement = statement.on_conflict_do_update(index_elements=["code", "valid_date"], set_=values)
    return (await uow.session.scalars(statement.returning(Promo).execution_options(populate_existing=True))).one()


async def delete_unused_promo(uow: UnitOfWork, promo_id: UUID) -> bool:
    """Return False, and delete nothing, if an order uses the promo."""
    await wait_for_redemptions(uow.session, Promo.id == promo_id)
    statement = delete(Promo).where(Promo.id == promo_id, IS_UNUSED)
    return await uow.session.scalar(statement.returning(Promo.id)) is not None


def serialize_promo(usage: PromoUsage) -> PromoResponse:
    terms = PromoTerms.model_validate(usage.promo)
    return PromoResponse(**dict(terms), remaining_uses=usage.remaining_uses, is_sold_out=usage.is_sold_out)


def serialize_offer(usage: PromoUsage, *, service: OrderKind, total: int, today: date) -> PromoOffer:
    evaluation = evaluate_usage(usage, code=usage.promo.code, service=service, total=total, today=today)
    error = evaluation.error
    return PromoOffer(
        promo=serialize_promo(usage),
        discount=evaluation.discount,
        error_code=error.code if error else None,
        missing_amount=error.details.get("missing_amount") if error else None,
    )

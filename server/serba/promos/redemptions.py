"""The wallet lock serializes a user's redemptions, and the promo's lock those of a promo with a quota.

Take the promo's lock after the order's and the wallets' locks.
"""

from uuid import UUID

from sqlalchemy import Select, bindparam, delete, select

from serba.infrastructure.database import with_row_lock
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.service import lock_account
from serba.pricing.schemas import OrderKind
from serba.promos.errors import PromoNotValidTodayError
from serba.promos.models import Promo, PromoRedemption
from serba.promos.rules import calculate_discount
from serba.promos.service import compute_phone_hash, evaluate_promo
from serba.users.models import User

SHARED_PROMOS = select(Promo).with_for_update(read=True, key_share=True).execution_options(populate_existing=True)
SHARED_PROMO_BY_ID = SHARED_PROMOS.where(Promo.id == bindparam("id"))
SHARED_PROMO_BY_CODE = SHARED_PROMOS.where(Promo.code == bindparam("code"), Promo.valid_date == bindparam("day"))


async def lock_promo(uow: UnitOfWork, statement: Select[Promo], **parameters: object) -> Promo | None:
    """FOR KEY SHARE holds back only an operator's change, so orders wait for each other only under a quota."""
    promo = await uow.session.scalar(statement, parameters)
    if promo is None or promo.total_quota is None:
        return promo
    return await uow.session.scalar(with_row_lock(statement), parameters)


async def redeem_promo(
    uow: UnitOfWork, *, user: User, code: str, service: OrderKind, total: int, order_id: UUID
) -> int:
    """Record one use and return the discount, or raise the refusal."""
    today = uow.today
    await lock_account(uow, user.id)
    promo = await lock_promo(uow, SHARED_PROMO_BY_CODE, code=code, day=today)
    # A separate statement sees the redemptions that were committed while the lock was awaited.
    evaluation = await evaluate_promo(uow, user=user, code=code, service=service, total=total)
    if evaluation.error:
        raise evaluation.error
    if promo is None or today != uow.today:
        raise PromoNotValidTodayError(promo_code=code, today=today)

    if promo.total_quota is not None:
        promo.redemption_count += 1
    phone_hash = compute_phone_hash(uow, user)
    uow.session.add(PromoRedemption(promo_id=promo.id, order_id=order_id, phone_hash=phone_hash, created_at=uow.now))
    return evaluation.discount


async def release_promo(uow: UnitOfWork, order_id: UUID) -> None:
    """Return the order's use to the user and to the quota. Does nothing for an order without one."""
    promo_id = await uow.session.scalar(
        delete(PromoRedemption).where(PromoRedemption.order_id == order_id).returning(PromoRedemption.promo_id)
    )
    promo = await lock_promo(uow, SHARED_PROMO_BY_ID, id=promo_id) if promo_id else None
    if promo and promo.total_quota is not None:
        promo.redemption_count -= 1


async def recalculate_discount(uow: UnitOfWork, *, order_id: UUID, total: int) -> int:
    """Apply the order's redeemed promo to a new total, even after the promo's day has ended."""
    promo = await uow.session.scalar(select(Promo).join(PromoRedemption).where(PromoRedemption.order_id == order_id))
    return calculate_discount(promo, total) if promo else 0

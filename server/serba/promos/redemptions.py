"""A promo's row lock serializes its redemptions. Take it after the order's and the wallets' locks."""

from uuid import UUID

from sqlalchemy import delete, select, update

from serba.infrastructure.database import with_row_lock
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.pricing.schemas import OrderKind
from serba.promos.errors import PromoNotValidTodayError
from serba.promos.models import Promo, PromoRedemption
from serba.promos.rules import calculate_discount
from serba.promos.service import compute_phone_hash, evaluate_promo
from serba.users.models import User


async def redeem_promo(
    uow: UnitOfWork, *, user: User, code: str, service: OrderKind, total: int, order_id: UUID
) -> int:
    """Record one use and return the discount, or raise the refusal."""
    today = uow.today
    promo = await uow.session.scalar(with_row_lock(select(Promo).where(Promo.code == code, Promo.valid_date == today)))
    # A separate statement sees the redemptions that were committed while the lock was awaited.
    evaluation = await evaluate_promo(uow, user=user, code=code, service=service, total=total)
    if evaluation.error:
        raise evaluation.error
    if promo is None or today != uow.today:
        raise PromoNotValidTodayError(promo_code=code, today=today)

    promo.redemption_count += 1
    phone_hash = compute_phone_hash(uow, user)
    uow.session.add(PromoRedemption(promo_id=promo.id, order_id=order_id, phone_hash=phone_hash, created_at=uow.now))
    return evaluation.discount


async def release_promo(uow: UnitOfWork, order_id: UUID) -> None:
    """Return the order's use to the user and to the quota. Does nothing for an order without one."""
    promo_id = await uow.session.scalar(
        delete(PromoRedemption).where(PromoRedemption.order_id == order_id).returning(PromoRedemption.promo_id)
    )
    if promo_id:
        await uow.session.execute(
            update(Promo).where(Promo.id == promo_id).values(redemption_count=Promo.redemption_count - 1)
        )


async def recalculate_discount(uow: UnitOfWork, *, order_id: UUID, total: int) -> int:
    """Apply the order's redeemed promo to a new total, even after the promo's day has ended."""
    promo = await uow.session.scalar(select(Promo).join(PromoRedemption).where(PromoRedemption.order_id == order_id))
    return calculate_discount(promo, total) if promo else 0

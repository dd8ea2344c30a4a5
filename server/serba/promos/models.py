from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, exists, func, select
from sqlalchemy.orm import Mapped, mapped_column

from serba.infrastructure.database import Entity


class Promo(Entity):
    __tablename__ = "promos"
    __table_args__ = (
        UniqueConstraint("code", "valid_date"),
        CheckConstraint("discount_pct BETWEEN 1 AND 100", name="discount_pct_range"),
    )

    # Upper case.
    code: Mapped[str]
    valid_date: Mapped[date] = mapped_column(index=True)
    title: Mapped[str]
    discount_pct: Mapped[int]
    max_discount: Mapped[int]
    min_spend: Mapped[int]
    services: Mapped[list[str]] = mapped_column(ARRAY(Text))
    per_user_limit: Mapped[int]
    # Null means unlimited.
    total_quota: Mapped[int | None]
    # Maintained only while there is a quota, so that the uses of an unlimited promo update no shared row.
    redemption_count: Mapped[int] = mapped_column(default=0)


class PromoRedemption(Entity):
    __tablename__ = "promo_redemptions"
    __table_args__ = (Index(None, "promo_id", "phone_hash"),)

    promo_id: Mapped[UUID] = mapped_column(ForeignKey("promos.id"))
    order_id: Mapped[UUID] = mapped_column(unique=True)
    # A keyed hash in place of the user id, so the per-user limit survives erasure and re-registration.
    phone_hash: Mapped[str]


REDEMPTION_COUNT = select(func.count()).where(PromoRedemption.promo_id == Promo.id).correlate(Promo).scalar_subquery()
IS_UNUSED = ~exists().where(PromoRedemption.promo_id == Promo.id).correlate(Promo)

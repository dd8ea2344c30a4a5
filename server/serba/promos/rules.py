from dataclasses import dataclass
from datetime import date

from serba.pricing.schemas import OrderKind
from serba.promos import errors
from serba.promos.models import Promo


@dataclass(frozen=True)
class PromoUsage:
    """A promo and the number of times that one user has redeemed it."""

    promo: Promo
    use_count: int

    @property
    def remaining_uses(self) -> int:
        return max(0, self.promo.per_user_limit - self.use_count)

    @property
    def is_sold_out(self) -> bool:
        return self.promo.total_quota is not None and self.promo.redemption_count >= self.promo.total_quota


@dataclass(frozen=True)
class PromoEvaluation:
    code: str
    discount: int = 0
    error: errors.PromoError | None = None


def calculate_discount(promo: Promo, total: int) -> int:
    if total < promo.min_spend:
        return 0
    return min(total * promo.discount_pct // 100, promo.max_discount)


def find_promo_error(usage: PromoUsage, *, service: OrderKind, total: int, today: date) -> errors.PromoError | None:
    """The minimum spend is checked last, so a user is told to spend more only when that would help."""
    promo = usage.promo
    if promo.valid_date != today:
        return errors.PromoNotValidTodayError(promo_code=promo.code, today=today)
    if service not in promo.services:
        return errors.PromoWrongServiceError(promo_code=promo.code, services=promo.services)
    if usage.remaining_uses == 0:
        return errors.PromoLimitReachedError(promo_code=promo.code, per_user_limit=promo.per_user_limit)
    if usage.is_sold_out:
        return errors.PromoSoldOutError(promo_code=promo.code)
    if total < promo.min_spend:
        return errors.PromoBelowMinSpendError(
            promo_code=promo.code, min_spend=promo.min_spend, missing_amount=promo.min_spend - total
        )
    return None


def evaluate_usage(
    usage: PromoUsage | None, *, code: str, service: OrderKind, total: int, today: date
) -> PromoEvaluation:
    if usage is None:
        return PromoEvaluation(code, error=errors.PromoUnknownError(promo_code=code))
    if error := find_promo_error(usage, service=service, total=total, today=today):
        return PromoEvaluation(code, error=error)
    return PromoEvaluation(code, discount=calculate_discount(usage.promo, total))

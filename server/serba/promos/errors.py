from serba.infrastructure.errors import ConflictError


class PromoError(ConflictError):
    pass


class PromoUnknownError(PromoError):
    code = "promo_unknown"
    message_template = "promo_code={promo_code} does not exist"


class PromoNotValidTodayError(PromoError):
    code = "promo_not_valid_today"
    message_template = "promo_code={promo_code} is not valid on today={today}"


class PromoWrongServiceError(PromoError):
    code = "promo_wrong_service"
    message_template = "promo_code={promo_code} applies only to services={services}"


class PromoLimitReachedError(PromoError):
    code = "promo_limit_reached"
    message_template = "promo_code={promo_code} was already used per_user_limit={per_user_limit} times"


class PromoSoldOutError(PromoError):
    code = "promo_sold_out"
    message_template = "promo_code={promo_code} has reached its total quota"


class PromoBelowMinSpendError(PromoError):
    code = "promo_below_min_spend"
    message_template = "promo_code={promo_code} needs min_spend={min_spend}; missing_amount={missing_amount}"

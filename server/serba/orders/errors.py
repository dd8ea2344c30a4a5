from serba.infrastructure.errors import ConflictError


class RouteTooLongError(ConflictError):
    code = "route_too_long"
    message_template = "distance_km={distance_km} exceeds max_distance_km={max_distance_km}"


class StopsTooCloseError(ConflictError):
    code = "stops_too_close"
    message_template = "pickup is within min_distance_meters={min_distance_meters} of dropoff"


class QuoteExpiredError(ConflictError):
    code = "quote_expired"
    message_template = "quote_id={quote_id} is expired, unknown or no longer matches the price"


class QuoteAlreadyUsedError(ConflictError):
    code = "quote_already_used"
    message_template = "The quote was used for order_id={order_id}"


class ActiveRideExistsError(ConflictError):
    code = "active_ride_exists"
    message_template = "The customer already has the active ride order_id={order_id}"


class ActiveOrderLimitReachedError(ConflictError):
    code = "active_order_limit_reached"
    message_template = "The customer already has max_count={max_count} active orders"


class CashLimitExceededError(ConflictError):
    code = "cash_limit_exceeded"
    message_template = "subtotal={subtotal} exceeds max_cash_subtotal={max_cash_subtotal}"


class InvalidStatusTransitionError(ConflictError):
    code = "invalid_status_transition"
    message_template = "status={status} cannot change to requested_status={requested_status}"


class OrderNotCancellableError(ConflictError):
    code = "order_not_cancellable"
    message_template = "An order with status={status} cannot be cancelled"


class DropoffNotChangeableError(ConflictError):
    code = "dropoff_not_changeable"
    message_template = "The drop-off of a ride or parcel can change once, before delivery; status={status}"


class RatingNotAllowedError(ConflictError):
    code = "rating_not_allowed"
    message_template = "order_id={order_id} is already rated, not completed or past the feedback period"


class TipNotAllowedError(ConflictError):
    code = "tip_not_allowed"
    message_template = "order_id={order_id} is already tipped, not completed or past the feedback period"


class TipOutOfRangeError(ConflictError):
    code = "tip_out_of_range"
    message_template = "amount={amount} is not between min_amount={min_amount} and max_amount={max_amount}"


class OfferClosedError(ConflictError):
    code = "offer_closed"
    message_template = "offer_id={offer_id} is expired, declined or withdrawn"


class NoActiveJobError(ConflictError):
    code = "no_active_job"
    message_template = "No driver is working on order_id={order_id}"


class DriverHasActiveJobError(ConflictError):
    code = "driver_has_active_job"
    message_template = "The driver cannot go offline or change vehicle during order_id={order_id}"


class DriverLocationUnknownError(ConflictError):
    code = "driver_location_unknown"
    message_template = "The driver of order_id={order_id} has no recent location"


class TooFarFromStopError(ConflictError):
    code = "too_far_from_stop"
    message_template = "distance_meters={distance_meters} over {max_distance_meters} requires overrideReason"


class NoShowNotAllowedError(ConflictError):
    code = "no_show_not_allowed"
    message_template = "A no-show needs a wait at a ride's or parcel's pickup; remaining_seconds={remaining_seconds}"


class ProblemReportNotAllowedError(ConflictError):
    code = "problem_report_not_allowed"
    message_template = "A problem can be reported only after pickup; status={status}"


class OrderNotUnderReviewError(ConflictError):
    code = "order_not_under_review"
    message_template = "order_id={order_id} is not queued for an operator"


class HandoverCodeRequiredError(ConflictError):
    code = "handover_code_required"
    message_template = "The next status of order_id={order_id} requires handoverCode"


class WrongHandoverCodeError(ConflictError):
    code = "wrong_handover_code"
    message_template = "handoverCode does not match; attempts_left={attempts_left}"


class HandoverCodeLockedError(ConflictError):
    code = "handover_code_locked"
    message_template = "order_id={order_id} has no handover attempts left; an operator must waive the code"


class NoHandoverCodeError(ConflictError):
    code = "no_handover_code"
    message_template = "order_id={order_id} has no outstanding handover code"


class OrderNotShareableError(ConflictError):
    code = "order_not_shareable"
    message_template = "Only a ride or parcel can be shared, before delivery; kind={kind}, status={status}"

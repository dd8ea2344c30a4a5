from serba.infrastructure.errors import ConflictError


class RefundExceedsPaymentError(ConflictError):
    code = "refund_exceeds_payment"
    message_template = "amount={amount} exceeds refundable_amount={refundable_amount}"

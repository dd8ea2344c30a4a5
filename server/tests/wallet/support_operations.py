"""The state machine's bill payments and the operator's refunds of them, on the real services."""

from itertools import count

from sqlalchemy import select

from serba.bills.payments import create_payment
from serba.bills.schemas import BillPaymentRequest
from serba.bills.settlement import resolve_payment
from serba.support.replies import reply_to_ticket
from serba.support.schemas import TicketRequest
from serba.support.tickets import create_ticket
from serba.wallet.models import WalletTransaction

meter_numbers = count(14_235_560_001)


async def pay_and_report_bill(uow, user_id, status):
    """Buy an electricity token for 102,500, settle it with `status`, and return the id of a ticket about it."""
    request = BillPaymentRequest(
        category="electricity", customer_number=str(next(meter_numbers)), product_code="pln_prepaid_100", pin="000000"
    )
    payment = await create_payment(uow, user_id=user_id, request=request)
    transaction_id = await uow.session.scalar(select(WalletTransaction.id).filter_by(ref_id=payment.id))
    await resolve_payment(uow, payment_id=payment.id, is_successful=status == "success")
    report = TicketRequest(subject_id=transaction_id, reason="not_received", text="Token ditolak")
    return (await create_ticket(uow, user_id, report)).id


async def refund_ticket(uow, ticket_id, amount):
    await reply_to_ticket(uow, ticket_id, text="Maaf, ya.", refund_amount=amount)

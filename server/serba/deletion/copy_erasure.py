"""Copies of personal data in records that belong to operators and to other users."""

from uuid import UUID

from sqlalchemy import and_, delete, literal, or_, select, union, update

from serba.bills.models import BillPayment
from serba.deletion.models import DeletionRequest
from serba.deletion.references import select_counterparty_ids, select_party_order_ids, select_shared_ref_ids
from serba.drivers.models import DriverVehicle
from serba.infrastructure.database import Base
from serba.infrastructure.idempotency_models import IdempotencyKey
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.notifications.models import PendingNotification
from serba.safety.models import SafetyAlert
from serba.support.models import SupportTicket
from serba.wallet.withdrawals.models import Withdrawal

# The audit details that are not an operator's free text.
RETAINED_AUDIT_FIELDS = {"amount", "refund_amount", "reimbursement", "bank_reference"}
COUNTERPARTY_FIELDS = {"counterpartyName", "counterpartyPhone", "title", "note"}


async def erase_audit_texts(uow: UnitOfWork, user_id: UUID) -> None:
    """Remove what operators typed about the user. Who did what, and when, stays."""
    # The back office is a higher layer, so its table is read from the metadata.
    entries = Base.metadata.tables["audit_entries"]
    target_ids = union(
        select(literal(user_id)),
        select_party_order_ids(user_id),
        select(DriverVehicle.id).where(DriverVehicle.driver_id == user_id),
        select(BillPayment.id).where(BillPayment.user_id == user_id),
        select(Withdrawal.id).where(Withdrawal.user_id == user_id),
        select(SupportTicket.id).where(SupportTicket.user_id == user_id),
        select(SafetyAlert.id).where(or_(SafetyAlert.user_id == user_id, SafetyAlert.driver_id == user_id)),
    )
    # A resubmission deletes the rejected registration, so that rejection can no longer be traced to its driver.
    is_replaced_registration = and_(
        entries.c.view_slug == "registrations",
        ~select(DriverVehicle.id).where(DriverVehicle.id == entries.c.target_id).exists(),
    )
    for condition in (entries.c.target_id.in_(target_ids), is_replaced_registration):
        statement = select(entries.c.id, entries.c.details).where(condition, entries.c.details != {})
        for entry_id, details in await uow.session.execute(statement):
            retained_details = {name: value for name, value in details.items() if name in RETAINED_AUDIT_FIELDS}
            await uow.session.execute(update(entries).where(entries.c.id == entry_id).values(details=retained_details))


async def erase_stored_responses(uow: UnitOfWork, user_id: UUID) -> None:
    """Another user's key must keep preventing a repeat, so only its response's personal fields are cleared."""
    await uow.session.execute(delete(IdempotencyKey).where(IdempotencyKey.user_id == user_id))
    shared_ref_ids = {str(ref_id) for ref_id in await uow.session.scalars(select_shared_ref_ids(user_id))}
    statement = select(IdempotencyKey).where(IdempotencyKey.user_id.in_(select_counterparty_ids(user_id)))
    for record in await uow.session.scalars(statement):
        body = record.response_body or {}
        if body.get("driverId") == str(user_id):
            record.response_body = body | {"driver": None}
        elif body.get("refId") in shared_ref_ids:
            record.response_body = body | dict.fromkeys(COUNTERPARTY_FIELDS & body.keys())


async def erase_notifications(uow: UnitOfWork, user_id: UUID) -> None:
    """A counterparty's notification that is still unsent from before the request may name the user."""
    request = await uow.session.get_one(DeletionRequest, user_id)
    may_name_user = and_(
        PendingNotification.user_id.in_(select_counterparty_ids(user_id)),
        PendingNotification.created_at <= request.created_at,
    )
    await uow.session.execute(
        delete(PendingNotification).where(or_(PendingNotification.user_id == user_id, may_name_user))
    )

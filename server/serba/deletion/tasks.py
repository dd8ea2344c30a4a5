from sqlalchemy import select

from serba.deletion.blockers import match_blocked_requests, match_investigated_user
from serba.deletion.confirmation import send_confirmation
from serba.deletion.models import DeletionRequest
from serba.deletion.service import erase_account
from serba.infrastructure.periodic import PeriodicTask, Queue, process_due_rows
from serba.infrastructure.resources import Resources


async def erase_due_accounts(resources: Resources) -> None:
    now = resources.clock.now()
    due_ids = select(DeletionRequest.user_id).where(
        DeletionRequest.erased_at.is_(None),
        DeletionRequest.due_at <= now,
        ~match_blocked_requests(now),
        ~match_investigated_user(DeletionRequest.user_id),
    )
    await process_due_rows(resources, due_ids.order_by(DeletionRequest.due_at), erase_account)

    unconfirmed_ids = select(DeletionRequest.user_id).where(DeletionRequest.confirmation_email.is_not(None))
    await process_due_rows(resources, unconfirmed_ids.order_by(DeletionRequest.erased_at), send_confirmation)


PERIODIC_TASKS = [PeriodicTask(erase_due_accounts, interval_seconds=30, queue=Queue.PROVIDERS)]

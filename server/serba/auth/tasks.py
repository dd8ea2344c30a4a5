from datetime import timedelta

from sqlalchemy import delete, select, tuple_

from serba.auth.codes import CODE_LIMIT_WINDOW
from serba.auth.models import SmsCode
from serba.infrastructure.idempotency_models import IdempotencyKey
from serba.infrastructure.periodic import PeriodicTask, Queue
from serba.infrastructure.resources import Resources

# Shorter than the delay before an account is erased, because a stored response can hold names and addresses.
IDEMPOTENCY_KEY_RETENTION = timedelta(days=7)
MAX_DELETED_ROW_COUNT = 20_000


async def delete_expired_rows(resources: Resources) -> None:
    """Delete codes that no longer count toward a limit, and old idempotency keys."""
    now = resources.clock.now()
    async with resources.create_session.begin() as session:
        for model, retention in ((SmsCode, CODE_LIMIT_WINDOW), (IdempotencyKey, IDEMPOTENCY_KEY_RETENTION)):
            key_columns = model.__table__.primary_key
            expired_keys = select(*key_columns).where(model.created_at < now - retention).limit(MAX_DELETED_ROW_COUNT)
            statement = delete(model).where(tuple_(*key_columns).in_(expired_keys))
            await session.execute(statement.execution_options(synchronize_session=False))


# A large delete takes long enough to delay an offer, so it stays off the deadlines queue.
PERIODIC_TASKS = [PeriodicTask(delete_expired_rows, interval_seconds=60, queue=Queue.PROVIDERS)]

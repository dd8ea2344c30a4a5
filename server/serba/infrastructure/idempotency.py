import json
from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from serba.infrastructure.errors import ConflictError
from serba.infrastructure.idempotency_models import IdempotencyKey
from serba.infrastructure.unit_of_work import UnitOfWork

SECRET_FIELDS = {"pin", "biometric_credential"}

IS_REQUEST_KEY = (IdempotencyKey.user_id == bindparam("owner_id")) & (IdempotencyKey.key == bindparam("request_key"))
RECORD_BY_KEY = select(IdempotencyKey).where(IS_REQUEST_KEY)
# No object stands for a new key, so these two skip the ORM's bookkeeping.
INSERT_KEY = (
    insert(IdempotencyKey).on_conflict_do_nothing().returning(IdempotencyKey.key).execution_options(dml_strategy="raw")
)
UPDATE_RECORD = update(IdempotencyKey).where(IS_REQUEST_KEY).execution_options(dml_strategy="core_only")


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"
    message_template = "key={key} was used with a different request"


class RepeatedRequestError(Exception):
    """Ends a repeated request; the exception handler sends the first response again."""

    def __init__(self, record: IdempotencyKey) -> None:
        self.status_code = record.status_code
        self.body = record.response_body


@dataclass
class Idempotency:
    """A route calls `claim_key` first and returns through `store_response`."""

    uow: UnitOfWork
    user_id: UUID
    key: str
    path: str
    status_code: int

    @property
    def key_parameters(self) -> dict[str, object]:
        return {"owner_id": self.user_id, "request_key": self.key}

    def compute_fingerprint(self, body: BaseModel) -> str:
        payload = json.dumps([self.path, body.model_dump(mode="json", exclude=SECRET_FIELDS)], sort_keys=True)
        return sha256(payload.encode()).hexdigest()

    async def replay_if_repeated(self, body: BaseModel) -> None:
        """End a repeated request without claiming the key. A route that calls a provider claims it after the call."""
        first_record = await self.uow.session.scalar(RECORD_BY_KEY, self.key_parameters)
        if first_record is None:
            return
        if first_record.request_fingerprint != self.compute_fingerprint(body):
            raise IdempotencyKeyReusedError(key=self.key)
        raise RepeatedRequestError(first_record)

    async def claim_key(self, body: BaseModel) -> None:
        # The insert waits for a concurrent transaction with the same key to commit or roll back.
        values = {
            "user_id": self.user_id,
            "key": self.key,
            "created_at": self.uow.now,
            "request_fingerprint": self.compute_fingerprint(body),
            "status_code": self.status_code,
        }
        if await self.uow.session.scalar(INSERT_KEY, values) is None:
            await self.replay_if_repeated(body)
            # The first record expired between the two statements.
            raise IdempotencyKeyReusedError(key=self.key)

    async def store_response[T: BaseModel](self, response: T) -> T:
        values = {"response_body": response.model_dump(mode="json")}
        await self.uow.session.execute(UPDATE_RECORD, self.key_parameters | values)
        return response

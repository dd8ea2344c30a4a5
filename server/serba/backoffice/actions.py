"""Every change by an operator is an Action: a confirmed, CSRF-checked POST that commits with its audit entry."""

from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass, field
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from serba.backoffice.columns import get_record_id
from serba.backoffice.forms import EmptyForm, FormError, serialize_form
from serba.backoffice.models import AuditEntry
from serba.infrastructure.database import Base
from serba.infrastructure.errors import ApiError
from serba.infrastructure.unit_of_work import UnitOfWork

SHARED_ERROR_MESSAGES = {
    "not_found": "This record no longer exists.",
    "invalid_image": "The picture is not a JPEG, PNG or WebP image, or it has more than 50 megapixels.",
}
UNAVAILABLE_MESSAGE = "This is no longer possible, because the record has changed since you opened it."


@dataclass(frozen=True)
class Action:
    name: str
    label: str
    # Called as run(uow, record, form); the record is None for a list action. It may return an ActionResult, a
    # Response or the record that it created. Any other value is ignored.
    run: Callable[[UnitOfWork, Any, Any], Awaitable[object]]
    success_message: str = "Saved."
    # Says what will happen, above the form.
    description: str = ""
    form_model: type[BaseModel] = EmptyForm
    is_available: Callable[[Any], bool] = lambda record: True
    # An SQL condition on the record, for availability that depends on other tables.
    condition: Any = None
    is_destructive: bool = False
    # Texts for the domain's error codes. The error's details fill the placeholders.
    error_messages: Mapping[str, str] = field(default_factory=dict)
    # Shown first, in this order. The other fields follow in the model's order.
    leading_fields: tuple[str, ...] = ()
    # The form starts with the record's values, and `locked_fields` cannot be changed.
    is_prefilled: bool = False
    locked_fields: tuple[str, ...] = ()
    # A download changes nothing, so one form may be submitted again.
    is_download: bool = False
    template_name: str = "action.html"


class ActionResult(NamedTuple):
    message: str
    # Shown once on a page of its own, and stored nowhere.
    secret: str | None = None


class Submission(NamedTuple):
    # Comes from the rendered form and becomes the audit entry's id, so a repeated POST runs the action once.
    id: UUID
    operator_id: UUID
    view_slug: str
    form: BaseModel


async def insert_audit_entry(uow: UnitOfWork, action: Action, record: Base | None, submission: Submission) -> bool:
    """Return False if the submission was already committed. A concurrent repeat waits here for the first one."""
    statement = insert(AuditEntry).values(
        id=submission.id,
        created_at=uow.now,
        operator_id=submission.operator_id,
        view_slug=submission.view_slug,
        action_name=action.name,
        target_id=record and get_record_id(record),
        details=serialize_form(submission.form),
    )
    return await uow.session.scalar(statement.on_conflict_do_nothing().returning(AuditEntry.id)) is not None


async def run_action(
    uow: UnitOfWork, action: Action, record: Base | None, submission: Submission, *, is_available: bool
) -> object:
    if not await insert_audit_entry(uow, action, record, submission):
        return ActionResult("This form was already submitted, so nothing was repeated.")
    if not is_available:
        raise FormError(form=UNAVAILABLE_MESSAGE)
    try:
        result = await action.run(uow, record, submission.form)
    except ApiError as error:
        template = {**SHARED_ERROR_MESSAGES, **action.error_messages}.get(error.code)
        raise FormError(form=template.format(**error.details) if template else str(error)) from error
    await uow.session.flush()
    if record is None and isinstance(result, Base):
        await uow.session.execute(
            update(AuditEntry).filter_by(id=submission.id).values(target_id=get_record_id(result))
        )
    return result

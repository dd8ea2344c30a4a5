"""Shows an action's form, and handles its submission."""

from dataclasses import dataclass
from typing import TYPE_CHECKING, Any
from uuid import UUID, uuid4

from sqladmin.flash import Flash
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from serba.backoffice import forms
from serba.backoffice.actions import Action, ActionResult, Submission, run_action
from serba.backoffice.columns import get_record_id, load_rows
from serba.backoffice.rendering import open_transaction, render_page
from serba.backoffice.security import read_verified_form
from serba.backoffice.urls import get_details_url, get_list_url
from serba.catalogue_import.fields import get_default_values
from serba.infrastructure.database import Base
from serba.infrastructure.unit_of_work import UnitOfWork

if TYPE_CHECKING:
    from serba.backoffice.record_view import RecordView


def parse_id(text: object) -> UUID:
    try:
        return UUID(str(text))
    except ValueError as error:
        raise HTTPException(404) from error


@dataclass(frozen=True)
class ActionPage:
    request: Request
    view: "RecordView"
    action: Action
    record_id: UUID | None

    @property
    def fields(self) -> list[forms.FormField]:
        fields = {field.name: field for field in forms.list_form_fields(self.action.form_model)}
        return [fields[name] for name in dict.fromkeys([*self.action.leading_fields, *fields])]

    @property
    def return_url(self) -> str:
        return get_details_url(self.view.slug, self.record_id) if self.record_id else get_list_url(self.view.slug)

    async def load_record(self, uow: UnitOfWork) -> Base | None:
        if self.record_id is None:
            return None
        record: Base | None = await uow.session.get(self.view.model, self.record_id)
        if record is None:
            raise HTTPException(404)
        return record

    async def render_form(
        self, submitted_values: dict[str, Any] | None = None, error: forms.FormError | None = None
    ) -> Response:
        async with open_transaction(self.request) as uow:
            record = await self.load_record(uow)
            summary_rows = await load_rows(uow, [record] if record else [], self.view.list_columns)
        values = get_default_values(self.action.form_model)
        if self.action.is_prefilled:
            values |= {field.name: getattr(record, field.name, None) for field in self.fields}
        return await render_page(
            self.request,
            self.action.template_name,
            status_code=422 if error else 200,
            page=self,
            model_view=self.view,
            record=record,
            summary_rows=summary_rows,
            values=values | (submitted_values or {}),
            error=error,
            submission_id=uuid4(),
        )

    async def submit_form(self) -> Response:
        form_data = await read_verified_form(self.request, max_files=len(self.fields))
        submission_id = uuid4() if self.action.is_download else parse_id(form_data.get("submission_id"))
        values = forms.read_submitted_values(self.fields, form_data)
        try:
            async with open_transaction(self.request) as uow:
                record = await self.load_record(uow)
                values |= {name: getattr(record, name) for name in self.action.locked_fields}
                form = forms.parse_form(self.action.form_model, self.fields, values)
                submission = Submission(submission_id, self.request.state.operator.id, self.view.slug, form)
                is_available = record is None or self.action in await self.view.list_available_actions(uow, record)
                result = await run_action(uow, self.action, record, submission, is_available=is_available)
                is_deleted = record is not None and record not in uow.session
                next_url = self.view.get_parent_url(record) if is_deleted else self.return_url
        except forms.FormError as error:
            return await self.render_form(values, error)
        finally:
            await form_data.close()
        return await self.create_response(result, next_url)

    async def create_response(self, result: object, next_url: str) -> Response:
        if isinstance(result, Response):
            return result
        if isinstance(result, ActionResult) and result.secret:
            return await render_page(self.request, "secret.html", page=self, model_view=self.view, result=result)
        Flash.success(self.request, result.message if isinstance(result, ActionResult) else self.action.success_message)
        if self.record_id is None and isinstance(result, Base):
            return RedirectResponse(get_details_url(self.view.slug, get_record_id(result)), 303)
        return RedirectResponse(next_url, 303)

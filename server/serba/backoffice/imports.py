"""The catalogue import, as an action of the view whose slug is the ImportKind."""

from typing import Annotated

from fastapi import UploadFile
from pydantic import Field
from sqladmin import expose
from starlette.requests import Request
from starlette.responses import Response

from serba.backoffice.actions import Action, ActionResult
from serba.backoffice.downloads import create_workbook_response
from serba.backoffice.forms import FormError, UploadLimit
from serba.backoffice.record_view import RecordView
from serba.catalogue_import.errors import ImportRejectedError
from serba.catalogue_import.formats import FORMATS, ImportFormat, ImportKind
from serba.catalogue_import.service import import_catalogue
from serba.catalogue_import.tables import MAX_FILE_BYTES
from serba.catalogue_import.workbooks import create_template
from serba.infrastructure.schemas import RequestModel
from serba.infrastructure.unit_of_work import UnitOfWork


class ImportForm(RequestModel):
    file: Annotated[UploadFile, UploadLimit(".csv,.xlsx", MAX_FILE_BYTES)] = Field(
        description="CSV or XLSX, up to 10 MB and 50,000 rows."
    )


class ImportFormError(FormError):
    def __init__(self, error: ImportRejectedError) -> None:
        super().__init__(form=str(error))
        self.problems = error.problems


def create_import_action(kind: ImportKind) -> Action:
    async def import_file(uow: UnitOfWork, record: None, form: ImportForm) -> ActionResult:
        file_name, content = form.file.filename or "", await form.file.read()
        try:
            return ActionResult(
                await import_catalogue(uow.session, kind, file_name=file_name, content=content, now=uow.now)
            )
        except ImportRejectedError as error:
            raise ImportFormError(error) from error

    return Action(
        "import",
        f"Import {kind}",
        import_file,
        description="Every row is saved, or none. Existing records are updated, and an empty cell changes nothing.",
        form_model=ImportForm,
        template_name="import.html",
    )


class ImportableView(RecordView):
    @property
    def import_format(self) -> ImportFormat:
        return FORMATS[ImportKind(self.slug)]

    @expose("/template")
    async def send_template(self, request: Request) -> Response:
        return create_workbook_response(f"{self.slug}-template", create_template(ImportKind(self.slug)))

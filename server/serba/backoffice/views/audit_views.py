from sqlalchemy import func, select

from serba.backoffice.columns import Column
from serba.backoffice.formatting import MONEY_FIELDS, format_field_name, format_label, format_money, format_short_id
from serba.backoffice.models import AuditEntry, Operator
from serba.backoffice.record_view import MenuSection, RecordView, RelatedList
from serba.backoffice.urls import get_details_url

OPERATOR_NAME = select(Operator.name).where(Operator.id == AuditEntry.operator_id).scalar_subquery()


def describe_target(entry: AuditEntry) -> str:
    return f"{format_label(entry.view_slug)} {format_short_id(entry.target_id) if entry.target_id else ''}"


def get_target_url(entry: AuditEntry) -> str | None:
    return get_details_url(entry.view_slug, entry.target_id) if entry.target_id else None


def format_field_value(name: str, value: object) -> str:
    match value:
        case bool():
            return "Yes" if value else "No"
        case int() if name in MONEY_FIELDS:
            return format_money(value)
        case list():
            return ", ".join(map(format_label, value))
        case _:
            return str(value)


def describe_details(entry: AuditEntry) -> str:
    return " · ".join(
        f"{format_field_name(name)}: {format_field_value(name, value)}" for name, value in entry.details.items()
    )


class AuditView(RecordView, model=AuditEntry):
    slug = "audit-log"
    name = "Audit entry"
    name_plural = "Audit log"
    icon = "history"
    menu_section = MenuSection.ADMINISTRATION
    can_view_details = False
    search_hint = "Action or page"
    column_searchable_list = (AuditEntry.action_name, AuditEntry.view_slug)
    empty_message = "No operator has changed anything here."
    list_columns = (
        Column("Time", AuditEntry.created_at),
        Column("Operator", func.coalesce(OPERATOR_NAME, "Command line")),
        Column("Action", lambda entry: format_label(entry.action_name)),
        Column("Record", describe_target, get_url=get_target_url),
        Column("Details", describe_details),
    )


class OperatorView(RecordView, model=Operator):
    slug = "operators"
    name = "Operator"
    icon = "user-shield"
    menu_section = MenuSection.ADMINISTRATION
    list_columns = (
        Column("Name", Operator.name),
        Column("Email", Operator.email),
        Column("Active", Operator.is_active),
        Column("Created", Operator.created_at),
    )
    related_lists = (RelatedList("Actions taken", AuditView, AuditEntry.operator_id),)


AUDIT_LIST = RelatedList("Audit log", AuditView, AuditEntry.target_id)
VIEWS = [AuditView, OperatorView]

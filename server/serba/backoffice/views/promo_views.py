from datetime import date

from sqlalchemy import func

from serba.backoffice.actions import Action
from serba.backoffice.columns import Column
from serba.backoffice.forms import FormError, extract_input, require_unique_key
from serba.backoffice.imports import ImportableView, create_import_action
from serba.backoffice.record_view import MenuSection, Tab
from serba.catalogue_import.formats import ImportKind
from serba.infrastructure.schemas import RequestModel
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.promos.models import IS_UNUSED, REDEMPTION_COUNT, Promo
from serba.promos.schemas import PromoInput
from serba.promos.service import delete_unused_promo, upsert_promo


class RepeatForm(RequestModel):
    valid_date: date


async def add_promo(uow: UnitOfWork, record: None, form: PromoInput) -> Promo:
    if form.valid_date < uow.today:
        raise FormError(valid_date="This day has passed")
    is_same_promo = (Promo.code == form.code) & (Promo.valid_date == form.valid_date)
    await require_unique_key(uow, "valid_date", is_same_promo, message="This code already exists on this day")
    return await upsert_promo(uow, form)


async def repeat_promo(uow: UnitOfWork, promo: Promo, form: RepeatForm) -> None:
    await add_promo(uow, None, extract_input(promo, PromoInput).model_copy(update=dict(form)))


async def delete_promo(uow: UnitOfWork, promo: Promo, form: object) -> None:
    if not await delete_unused_promo(uow, promo.id):
        raise FormError(form="A customer has just used this promo. To stop it, set its uses in total to 0.")


class PromoView(ImportableView, model=Promo):
    slug = "promos"
    name = "Promo"
    icon = "ticket"
    menu_section = MenuSection.CATALOGUE
    search_hint = "Code or title"
    column_searchable_list = (Promo.code, Promo.title)
    empty_message = "No promos here."
    ordering = (Promo.valid_date.desc(), Promo.code)
    tabs = (
        Tab("today", "Today", lambda now: Promo.valid_date == now.date()),
        Tab("upcoming", "Upcoming", lambda now: Promo.valid_date > now.date()),
        Tab("past", "Past", lambda now: Promo.valid_date < now.date()),
    )
    list_columns = (
        Column("Code", Promo.code),
        Column("Valid on", Promo.valid_date),
        Column("Title", Promo.title),
        Column("Services", Promo.services),
        Column("Discount", lambda promo: f"{promo.discount_pct}%"),
        Column("Used", func.concat_ws(" of ", REDEMPTION_COUNT, Promo.total_quota)),
        Column("Up to", Promo.max_discount, "money"),
    )
    details_columns = (
        Column("Minimum spend", Promo.min_spend, "money"),
        Column("Uses per user", Promo.per_user_limit),
    )
    list_actions = (
        Action("create", "Add promo", add_promo, "The promo is added.", form_model=PromoInput),
        create_import_action(ImportKind.PROMOS),
    )
    record_actions = (
        Action(
            "edit",
            "Edit",
            lambda uow, promo, form: upsert_promo(uow, form),
            description="To stop a promo that is in use, set its uses in total to 0.",
            form_model=PromoInput,
            is_prefilled=True,
            locked_fields=("code", "valid_date"),
        ),
        Action(
            "repeat",
            "Repeat on another day",
            repeat_promo,
            "The promo is repeated.",
            form_model=RepeatForm,
        ),
        Action(
            "delete",
            "Delete",
            delete_promo,
            "The promo is deleted.",
            description="It disappears from the app.",
            condition=IS_UNUSED,
            is_destructive=True,
        ),
    )

    def get_title(self, record: Promo) -> str:
        return record.code


VIEWS = [PromoView]

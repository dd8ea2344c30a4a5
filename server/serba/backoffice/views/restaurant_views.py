from uuid import UUID

from sqlalchemy import exists, func, select

from serba.backoffice.actions import Action, ActionResult
from serba.backoffice.columns import Column, create_link_getter
from serba.backoffice.forms import PhotoUpload, extract_input, require_unique_key
from serba.backoffice.imports import ImportableView, create_import_action
from serba.backoffice.payees import PAYEE_ACTIONS
from serba.backoffice.record_view import MenuSection, RecordView, RelatedList, Tab
from serba.backoffice.urls import get_details_url
from serba.backoffice.views.order_views import OrderView
from serba.catalogue_import.formats import ImportKind
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.service import select_balance
from serba.orders.models import Order
from serba.partner.keys import create_partner_key, revoke_partner_keys
from serba.partner.models import PartnerKey
from serba.restaurants.catalogue import delete_menu_item, set_photo, upsert_menu_items, upsert_restaurant
from serba.restaurants.models import MenuItem, Restaurant
from serba.restaurants.schemas import MenuItemInput, RestaurantInput

OWED_AMOUNT = select_balance(AccountType.RESTAURANT, Restaurant.id).scalar_subquery()
DISH_COUNT = select(func.count()).where(MenuItem.restaurant_id == Restaurant.id).scalar_subquery()
RESTAURANT_NAME = select(Restaurant.name).where(Restaurant.id == MenuItem.restaurant_id).scalar_subquery()
RESTAURANT_LEADING_FIELDS = ("code", "name", "cuisine", "address")


class RestaurantForm(RestaurantInput):
    photo: PhotoUpload = None


class DishForm(MenuItemInput):
    photo: PhotoUpload = None


async def save_restaurant(uow: UnitOfWork, stored_record: Restaurant | None, form: RestaurantForm) -> Restaurant:
    if stored_record is None:
        await require_unique_key(uow, "code", Restaurant.code == form.code)
    restaurant = await upsert_restaurant(uow, extract_input(form, RestaurantInput))
    if form.photo:
        await set_photo(uow, restaurant, await form.photo.read())
    return restaurant


async def save_dish(uow: UnitOfWork, restaurant_id: UUID, form: DishForm) -> None:
    restaurant = await uow.session.get_one(Restaurant, restaurant_id)
    [dish] = await upsert_menu_items(uow, restaurant, [extract_input(form, MenuItemInput)])
    if form.photo:
        await set_photo(uow, dish, await form.photo.read())


async def add_dish(uow: UnitOfWork, restaurant: Restaurant, form: DishForm) -> None:
    await require_unique_key(uow, "code", MenuItem.restaurant_id == restaurant.id, MenuItem.code == form.code)
    await save_dish(uow, restaurant.id, form)


async def create_key(uow: UnitOfWork, restaurant: Restaurant, form: object) -> ActionResult:
    key = await create_partner_key(uow, restaurant.id)
    return ActionResult("Copy this key now and send it to the restaurant. It cannot be shown again.", secret=key)


def describe_opening_hours(restaurant: Restaurant) -> str:
    is_always_open = restaurant.opens_at == restaurant.closes_at
    return "All day" if is_always_open else f"{restaurant.opens_at:%H.%M} to {restaurant.closes_at:%H.%M}"


class PartnerKeyView(RecordView, model=PartnerKey):
    slug = "partner-keys"
    name = "Partner key"
    icon = "key"
    can_view_details = False
    empty_message = "Without a key, the restaurant cannot confirm orders."
    list_columns = (
        Column("Ends in", PartnerKey.key_hint, "code"),
        Column("Created", PartnerKey.created_at),
        Column("Revoked", PartnerKey.revoked_at),
    )


class DishView(RecordView, model=MenuItem):
    slug = "dishes"
    name = "Dish"
    name_plural = "Dishes"
    icon = "soup"
    search_hint = "Name or code"
    column_searchable_list = (MenuItem.name, MenuItem.code)
    empty_message = "No dishes yet. Add one to the restaurant, or import a menu."
    ordering = (MenuItem.restaurant_id, MenuItem.sort_order, MenuItem.name)
    list_columns = (
        Column("Photo", lambda dish: dish.thumbnail_url, "thumbnail"),
        Column("Name", MenuItem.name),
        Column("Code", MenuItem.code, "code"),
        Column("Section", MenuItem.section),
        Column("Available", MenuItem.available),
        Column("Price", MenuItem.price, "money"),
    )
    details_columns = (
        Column("Restaurant", RESTAURANT_NAME, get_url=create_link_getter("restaurants", MenuItem.restaurant_id)),
        Column("Description", MenuItem.description),
        Column("Photo", lambda dish: dish.photo_url, "image"),
    )
    record_actions = (
        Action(
            "edit",
            "Edit",
            lambda uow, dish, form: save_dish(uow, dish.restaurant_id, form),
            form_model=DishForm,
            is_prefilled=True,
            locked_fields=("code",),
        ),
        Action(
            "delete",
            "Delete",
            lambda uow, dish, form: delete_menu_item(uow, dish),
            "The dish is deleted.",
            description="Past orders keep the dish's name and price.",
            is_destructive=True,
        ),
    )

    def get_parent_url(self, record: MenuItem) -> str:
        return get_details_url("restaurants", record.restaurant_id)


class RestaurantView(ImportableView, model=Restaurant):
    slug = "restaurants"
    name = "Restaurant"
    icon = "tools-kitchen-2"
    menu_section = MenuSection.CATALOGUE
    search_hint = "Name or code"
    column_searchable_list = (Restaurant.name, Restaurant.code)
    empty_message = "No restaurants here."
    ordering = (Restaurant.name,)
    tabs = (
        Tab("all", "All"),
        Tab("owed", "Owed money", OWED_AMOUNT > 0),
        Tab("unlisted", "Unlisted", ~Restaurant.is_listed),
    )
    list_columns = (
        Column("Photo", lambda restaurant: restaurant.thumbnail_url, "thumbnail"),
        Column("Name", Restaurant.name),
        Column("Code", Restaurant.code, "code"),
        Column("Cuisine", Restaurant.cuisine),
        Column("Dishes", DISH_COUNT),
        Column("Listed", Restaurant.is_listed),
        Column("Owed", OWED_AMOUNT, "money"),
    )
    details_columns = (
        Column("Accepting orders", Restaurant.is_accepting_orders),
        Column("Opening hours", describe_opening_hours),
        Column("Position", lambda restaurant: f"{restaurant.lat}, {restaurant.lng}"),
        Column("Address", Restaurant.address),
        Column("Photo", lambda restaurant: restaurant.photo_url, "image"),
    )
    related_lists = (
        RelatedList("Menu", DishView, MenuItem.restaurant_id),
        RelatedList("Orders", OrderView, Order.restaurant_id),
        RelatedList("Partner keys", PartnerKeyView, PartnerKey.restaurant_id),
    )
    list_actions = (
        Action(
            "create",
            "Add restaurant",
            save_restaurant,
            "The restaurant is added. Now add its dishes and create a partner key.",
            description="Equal opening and closing times mean open all day.",
            form_model=RestaurantForm,
            leading_fields=RESTAURANT_LEADING_FIELDS,
        ),
        create_import_action(ImportKind.RESTAURANTS),
    )
    record_actions = (
        Action(
            "edit",
            "Edit",
            save_restaurant,
            form_model=RestaurantForm,
            leading_fields=RESTAURANT_LEADING_FIELDS,
            is_prefilled=True,
            locked_fields=("code",),
        ),
        Action("add-dish", "Add dish", add_dish, "The dish is added.", form_model=DishForm),
        *PAYEE_ACTIONS,
        Action(
            "create-key",
            "Create partner key",
            create_key,
            description="The restaurant's console uses the key to confirm orders. Its other keys keep working.",
        ),
        Action(
            "revoke-keys",
            "Revoke keys",
            lambda uow, restaurant, form: revoke_partner_keys(uow, restaurant.id),
            "The keys are revoked.",
            description="The restaurant cannot confirm orders until it has a new key.",
            condition=exists().where(PartnerKey.restaurant_id == Restaurant.id, PartnerKey.revoked_at.is_(None)),
            is_destructive=True,
        ),
    )


VIEWS = [RestaurantView, DishView, PartnerKeyView]

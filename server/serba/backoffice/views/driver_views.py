from pydantic import Field
from sqladmin import expose
from sqlalchemy import ColumnElement, select
from starlette.requests import Request
from starlette.responses import FileResponse, Response

from serba.backoffice.actions import Action
from serba.backoffice.columns import Column, create_user_column
from serba.backoffice.forms import Reason
from serba.backoffice.record_view import MenuSection, RecordView, RelatedList, Tab
from serba.backoffice.rendering import get_resources
from serba.backoffice.search import match_user
from serba.backoffice.urls import BASE_PATH
from serba.drivers.models import Approval, DriverLastPosition, DriverProfile, DriverVehicle
from serba.drivers.service import approve_vehicle, reject_vehicle
from serba.infrastructure.schemas import RequestModel
from serba.infrastructure.storage import get_file_path
from serba.orders.availability import reinstate_driver, suspend_driver
from serba.users.models import User

DRIVER_NAME = select(User.name).where(User.id == DriverProfile.user_id).scalar_subquery()
LAST_SEEN_AT = (
    select(DriverLastPosition.last_seen_at)
    .where(DriverLastPosition.driver_id == DriverProfile.user_id)
    .scalar_subquery()
)


class DriverReasonForm(RequestModel):
    reason: Reason = Field(description="The driver reads this in the app, so write it in Indonesian.")


class RegistrationView(RecordView, model=DriverVehicle):
    slug = "registrations"
    name = "Registration"
    name_plural = "Driver registrations"
    icon = "id"
    menu_section = MenuSection.OPERATIONS
    search_hint = "Plate, name or phone"
    empty_message = "No registrations here."
    ordering = (DriverVehicle.created_at,)
    tabs = (
        Tab("pending", "Pending", DriverVehicle.approval == Approval.PENDING, dashboard_label="Driver registrations"),
        Tab("approved", "Approved", DriverVehicle.approval == Approval.APPROVED),
        Tab("rejected", "Rejected", DriverVehicle.approval == Approval.REJECTED),
    )
    list_columns = (
        Column("Plate", DriverVehicle.plate),
        create_user_column("Driver", DriverVehicle.driver_id),
        Column("Vehicle", DriverVehicle.vehicle),
        Column("Model", DriverVehicle.model),
        Column("Status", DriverVehicle.approval),
        Column("Submitted", DriverVehicle.created_at),
    )
    details_columns = (
        Column("Rejection reason", DriverVehicle.rejection_reason),
        Column("Driving licence", lambda vehicle: f"{BASE_PATH}/registrations/licence/{vehicle.id}", "image"),
    )
    record_actions = (
        Action(
            "approve",
            "Approve",
            lambda uow, vehicle, form: approve_vehicle(uow, vehicle.id),
            "The registration is approved.",
            description="The driver is notified and can go online with this vehicle at once.",
            is_available=lambda vehicle: vehicle.approval != Approval.APPROVED,
        ),
        Action(
            "reject",
            "Reject",
            lambda uow, vehicle, form: reject_vehicle(uow, vehicle.id, reason=form.reason),
            "The registration is rejected.",
            description="The driver is notified and can submit the registration again.",
            form_model=DriverReasonForm,
            is_available=lambda vehicle: vehicle.approval != Approval.REJECTED,
            is_destructive=True,
            error_messages={"vehicle_in_use": "The driver is online with this vehicle. Suspend the driver first."},
        ),
    )

    def get_title(self, record: DriverVehicle) -> str:
        return record.plate

    def get_search_condition(self, term: str) -> ColumnElement[bool]:
        return DriverVehicle.plate.icontains(term, autoescape=True) | match_user(DriverVehicle.driver_id, term)

    @expose("/licence/{pk}")
    async def send_licence_photo(self, request: Request) -> Response:
        vehicle = await self.load_record(request)
        path = get_file_path(get_resources(request).settings, vehicle.licence_photo_key)
        return FileResponse(path, media_type="image/webp")


class DriverView(RecordView, model=DriverProfile):
    slug = "drivers"
    name = "Driver"
    icon = "motorbike"
    menu_section = MenuSection.OPERATIONS
    search_hint = "Name or phone"
    empty_message = "No drivers here."
    ordering = (DRIVER_NAME,)
    tabs = (
        Tab("all", "All"),
        Tab("online", "Online", DriverProfile.online.is_(True)),
        Tab("suspended", "Suspended", DriverProfile.suspension_reason.is_not(None)),
    )
    list_columns = (
        Column("Name", DRIVER_NAME),
        Column("Online", DriverProfile.online),
        Column("Vehicle", DriverProfile.vehicle),
        Column("Rating", lambda driver: driver.rating and f"{driver.rating} ({driver.rating_count})"),
        Column("Last seen", LAST_SEEN_AT),
        Column("Suspended for", DriverProfile.suspension_reason),
    )
    details_columns = (
        Column("Services", DriverProfile.services),
        create_user_column("Account, jobs and wallet", DriverProfile.user_id),
    )
    related_lists = (RelatedList("Vehicles", RegistrationView, DriverVehicle.driver_id),)
    record_actions = (
        Action(
            "suspend",
            "Suspend",
            lambda uow, driver, form: suspend_driver(uow, driver.user_id, reason=form.reason),
            "The driver is suspended.",
            description="The driver gets no more offers, but can finish a job that is in progress.",
            form_model=DriverReasonForm,
            is_available=lambda driver: not driver.is_suspended,
            is_destructive=True,
        ),
        Action(
            "reinstate",
            "Reinstate",
            lambda uow, driver, form: reinstate_driver(uow, driver.user_id),
            "The driver is reinstated.",
            description="The driver can go online again.",
            is_available=lambda driver: driver.is_suspended,
        ),
    )

    def get_search_condition(self, term: str) -> ColumnElement[bool]:
        return match_user(DriverProfile.user_id, term)


VIEWS = [RegistrationView, DriverView]

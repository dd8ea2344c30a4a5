"""Driver profiles, vehicle registration and an operator's review of it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from serba.drivers.errors import DriverNotApprovedError, VehicleAlreadyRegisteredError, VehicleInUseError
from serba.drivers.models import Approval, DriverProfile, DriverVehicle
from serba.drivers.plates import normalize_plate
from serba.drivers.schemas import DriverUpdateEvent, VehicleRegistration
from serba.geo.schemas import Vehicle
from serba.infrastructure.database import with_row_lock
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.rate_limits import RateLimit, consume_rate_limit
from serba.infrastructure.storage import delete_file_after_commit, save_image
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.notifications.models import NotificationChannel
from serba.notifications.service import NotificationTemplate, queue_notification
from serba.users.models import User

LICENCE_PHOTO_MAX_SIDE = 1600
REGISTRATION_LIMIT = RateLimit("vehicle_registration", max_count=20, window=timedelta(hours=1))

APPROVAL_NOTIFICATION = NotificationTemplate(
    NotificationChannel.ORDERS,
    "DriverMode",
    indonesian=("Pendaftaran disetujui", "{plate} sudah bisa dipakai. Yuk, mulai terima pesanan."),
    english=("Registration approved", "{plate} is ready. Go online to get orders."),
)
REJECTION_NOTIFICATION = NotificationTemplate(
    NotificationChannel.ORDERS,
    "DriverMode",
    indonesian=("Pendaftaran {plate} perlu diperbaiki", "{reason}"),
    english=("Your registration of {plate} needs a fix", "{reason}"),
)

INSERT_PROFILE = insert(DriverProfile).on_conflict_do_nothing().execution_options(dml_strategy="raw")
LOCK_DRIVER = with_row_lock(select(DriverProfile).where(DriverProfile.user_id == bindparam("id")))
DRIVER_VEHICLE = (
    select(DriverVehicle)
    .where(DriverVehicle.driver_id == bindparam("driver_id"), DriverVehicle.vehicle == bindparam("vehicle"))
    .execution_options(populate_existing=True)
)


async def lock_driver(uow: UnitOfWork, driver_id: UUID) -> DriverProfile:
    profile = await uow.session.scalar(LOCK_DRIVER, {"id": driver_id})
    if profile is None:
        raise DriverNotApprovedError()
    return profile


async def find_vehicle(uow: UnitOfWork, driver_id: UUID, vehicle: Vehicle | None) -> DriverVehicle | None:
    return await uow.session.scalar(DRIVER_VEHICLE, {"driver_id": driver_id, "vehicle": vehicle})


async def register_vehicle(uow: UnitOfWork, user: User, request: VehicleRegistration) -> DriverVehicle:
    """Submit a first registration of the vehicle type, or replace a rejected one."""
    plate = normalize_plate(request.plate)
    await consume_rate_limit(uow.resources, REGISTRATION_LIMIT, user.id)
    await uow.session.execute(INSERT_PROFILE, {"user_id": user.id})
    await lock_driver(uow, user.id)
    previous_registration = await find_vehicle(uow, user.id, request.vehicle)
    if previous_registration and previous_registration.approval != Approval.REJECTED:
        raise VehicleAlreadyRegisteredError(
            vehicle=previous_registration.vehicle, approval=previous_registration.approval
        )

    photo = await request.licence_photo.read()
    photo_key = await save_image(uow.settings, photo, max_side=LICENCE_PHOTO_MAX_SIDE, visibility="private")
    if previous_registration:
        await delete_vehicle(uow, previous_registration)
    registration = DriverVehicle(
        driver_id=user.id,
        vehicle=request.vehicle,
        model=request.model,
        plate=plate,
        licence_photo_key=photo_key,
        approval=Approval.PENDING,
        created_at=uow.now,
    )
    uow.session.add(registration)
    user.is_driver = True
    return registration


async def delete_vehicle(uow: UnitOfWork, registration: DriverVehicle) -> None:
    await uow.session.delete(registration)
    await uow.session.flush()
    delete_file_after_commit(uow, registration.licence_photo_key)


async def lock_vehicle(uow: UnitOfWork, vehicle_id: UUID) -> tuple[DriverProfile, DriverVehicle]:
    statement = select(DriverVehicle).where(DriverVehicle.id == vehicle_id)
    if registration := await uow.session.scalar(statement):
        profile = await lock_driver(uow, registration.driver_id)
        # A resubmission may have replaced the row while this transaction waited for the driver lock.
        if registration := await uow.session.scalar(with_row_lock(statement)):
            return profile, registration
    raise NotFoundError(resource="vehicle")


async def approve_vehicle(uow: UnitOfWork, vehicle_id: UUID) -> DriverVehicle:
    _, registration = await lock_vehicle(uow, vehicle_id)
    if registration.approval != Approval.APPROVED:
        registration.approval = Approval.APPROVED
        registration.rejection_reason = None
        queue_notification(uow, registration.driver_id, APPROVAL_NOTIFICATION, plate=registration.plate)
        uow.publish_event(registration.driver_id, DriverUpdateEvent())
    return registration


async def reject_vehicle(uow: UnitOfWork, vehicle_id: UUID, *, reason: str) -> DriverVehicle:
    """Reject a registration or revoke its approval. A driver who is online with it must be suspended first."""
    profile, registration = await lock_vehicle(uow, vehicle_id)
    if profile.online and profile.vehicle == registration.vehicle:
        raise VehicleInUseError(vehicle=registration.vehicle)
    registration.approval = Approval.REJECTED
    registration.rejection_reason = reason
    queue_notification(uow, registration.driver_id, REJECTION_NOTIFICATION, plate=registration.plate, reason=reason)
    uow.publish_event(registration.driver_id, DriverUpdateEvent())
    return registration

"""Going online and offline, suspension, and the state that Driver mode shows."""

from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import joinedload

from serba.drivers import errors
from serba.drivers.debt import get_debt_level
from serba.drivers.models import Approval, DriverProfile, DriverVehicle
from serba.drivers.positions import Position, remove_positions, store_position
from serba.drivers.schemas import AvailabilityRequest, DriverUpdateEvent, VehicleResponse
from serba.drivers.service import find_vehicle, lock_driver
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import UserAccount
from serba.orders.dispatch import schedule_dispatch
from serba.orders.driver_schemas import DriverResponse
from serba.orders.errors import DriverHasActiveJobError
from serba.orders.models import IS_ACTIVE_JOB, Offer, Order
from serba.orders.offers import close_offer, lock_open_offer
from serba.orders.queries import find_active_job
from serba.orders.serialization import build_order_response
from serba.orders.values import OfferStatus, OrderRole
from serba.pricing.schemas import OrderKind
from serba.wallet.freeze import require_no_deletion_request

# One row per registered vehicle.
DRIVER_STATE_BY_ID = (
    select(DriverProfile, UserAccount.commission_debt, Order, DriverVehicle)
    .select_from(DriverProfile)
    .join(UserAccount, UserAccount.user_id == DriverProfile.user_id)
    .join(DriverVehicle, DriverVehicle.driver_id == DriverProfile.user_id)
    .outerjoin(Order, and_(Order.driver_id == DriverProfile.user_id, IS_ACTIVE_JOB))
    .options(joinedload(Order.customer), joinedload(Order.driver))
    .where(DriverProfile.user_id == bindparam("id"))
    .order_by(DriverVehicle.vehicle.desc())
)


async def get_driver_state(uow: UnitOfWork, user_id: UUID) -> DriverResponse:
    rows = (await uow.session.execute(DRIVER_STATE_BY_ID, {"id": user_id})).all()
    if not rows:
        return DriverResponse(vehicles=[])
    profile, commission_debt, job, _ = rows[0]
    return DriverResponse(
        vehicles=[VehicleResponse.model_validate(row.DriverVehicle) for row in rows],
        online=profile.online,
        vehicle=profile.vehicle,
        services=[OrderKind(service) for service in profile.services],
        is_suspended=profile.is_suspended,
        suspension_reason=profile.suspension_reason,
        rating=profile.rating,
        rating_count=profile.rating_count,
        commission_debt=commission_debt,
        debt_level=get_debt_level(commission_debt),
        active_job=await build_order_response(uow.resources, job, OrderRole.DRIVER) if job else None,
    )


async def set_driver_offline(uow: UnitOfWork, profile: DriverProfile) -> None:
    """Take a locked driver offline, and pass the open offer on to the next driver."""
    if job := await find_active_job(uow, profile.user_id):
        raise DriverHasActiveJobError(order_id=job.id)
    if offer := await lock_open_offer(uow, Offer.driver_id == profile.user_id):
        close_offer(uow, offer, OfferStatus.WITHDRAWN)
        schedule_dispatch(uow, offer.order_id)
    profile.online = False
    uow.run_after_commit(lambda: remove_positions(uow.resources, [profile.user_id]))


async def set_driver_online(uow: UnitOfWork, profile: DriverProfile, request: AvailabilityRequest) -> None:
    registration = await find_vehicle(uow, profile.user_id, request.vehicle or profile.vehicle)
    if registration is None or registration.approval != Approval.APPROVED:
        raise errors.DriverNotApprovedError()
    if profile.is_suspended:
        raise errors.DriverSuspendedError()
    if request.lat is None or request.lng is None:
        raise errors.LocationRequiredError()
    services = [service.value for service in registration.services if service in request.services]
    if not services:
        raise errors.NoServiceSelectedError(vehicle=registration.vehicle)

    if profile.online and profile.vehicle != registration.vehicle:
        await set_driver_offline(uow, profile)
    profile.online, profile.vehicle, profile.services = True, registration.vehicle, services
    position = Position(lat=request.lat, lng=request.lng, received_at=uow.now)
    uow.run_after_commit(lambda: store_position(uow.resources, profile.user_id, registration.vehicle, position))


async def set_availability(uow: UnitOfWork, driver_id: UUID, request: AvailabilityRequest) -> None:
    profile = await lock_driver(uow, driver_id)
    if request.online:
        await require_no_deletion_request(uow, driver_id)
        await set_driver_online(uow, profile, request)
    else:
        await set_driver_offline(uow, profile)
    uow.publish_event(driver_id, DriverUpdateEvent())


async def suspend_driver(uow: UnitOfWork, driver_id: UUID, *, reason: str) -> None:
    """Stop all offers. A driver with an active job stays online, so that the customer can track it to its end."""
    profile = await lock_driver(uow, driver_id)
    profile.suspension_reason = reason
    if await find_active_job(uow, driver_id) is None:
        await set_driver_offline(uow, profile)
    uow.publish_event(driver_id, DriverUpdateEvent())


async def reinstate_driver(uow: UnitOfWork, driver_id: UUID) -> None:
    (await lock_driver(uow, driver_id)).suspension_reason = None
    uow.publish_event(driver_id, DriverUpdateEvent())

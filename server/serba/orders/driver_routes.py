from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form

from serba.auth.dependencies import CurrentUser
from serba.drivers import service as drivers
from serba.drivers.schemas import AvailabilityRequest, LocationReport, VehicleRegistration
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.pagination import Page, PageRequestDep
from serba.infrastructure.storage import MAX_PHOTO_BYTES
from serba.orders import availability, earnings, jobs, offers, tracking
from serba.orders.driver_schemas import (
    CurrentOffer,
    DriverResponse,
    EarningsResponse,
    JobCancellationRequest,
    JobEarningResponse,
    JobProblemRequest,
    JobStatusRequest,
)
from serba.orders.schemas import OrderResponse
from serba.orders.serialization import build_order_response
from serba.orders.values import OrderRole

router = APIRouter(tags=["driver"])


@router.get("/driver")
async def get_driver(user: CurrentUser, uow: UnitOfWorkDep) -> DriverResponse:
    return await availability.get_driver_state(uow, user.id)


@router.post("/driver/vehicles", status_code=201, max_body_size=MAX_PHOTO_BYTES)
async def register_vehicle(
    body: Annotated[VehicleRegistration, Form(media_type="multipart/form-data")], user: CurrentUser, uow: UnitOfWorkDep
) -> DriverResponse:
    await drivers.register_vehicle(uow, user, body)
    return await availability.get_driver_state(uow, user.id)


@router.put("/driver/availability")
async def set_availability(body: AvailabilityRequest, user: CurrentUser, uow: UnitOfWorkDep) -> DriverResponse:
    await availability.set_availability(uow, user.id, body)
    return await availability.get_driver_state(uow, user.id)


@router.post("/driver/location", status_code=204)
async def send_driver_location(body: LocationReport, user: CurrentUser, uow: UnitOfWorkDep) -> None:
    """The fallback for the `driver:location` socket message."""
    await tracking.report_location(uow.resources, await tracking.load_online_driver(uow, user.id), body)


@router.get("/driver/offer")
async def get_offer(user: CurrentUser, uow: UnitOfWorkDep) -> CurrentOffer:
    return CurrentOffer(offer=await offers.find_current_offer(uow, user.id))


@router.post("/driver/offers/{offer_id}/accept")
async def accept_offer(offer_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> OrderResponse:
    order = await jobs.accept_offer(uow, offer_id=offer_id, driver=user)
    return await build_order_response(uow.resources, order, OrderRole.DRIVER)


@router.post("/driver/offers/{offer_id}/decline", status_code=204)
async def decline_offer(offer_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> None:
    await jobs.decline_offer(uow, offer_id=offer_id, driver_id=user.id)


@router.post("/driver/orders/{order_id}/status")
async def set_job_status(
    order_id: UUID, body: JobStatusRequest, user: CurrentUser, uow: UnitOfWorkDep
) -> OrderResponse:
    order = await jobs.set_job_status(uow, order_id=order_id, driver_id=user.id, request=body)
    return await build_order_response(uow.resources, order, OrderRole.DRIVER)


@router.post("/driver/orders/{order_id}/cancel", status_code=204)
async def cancel_job(order_id: UUID, body: JobCancellationRequest, user: CurrentUser, uow: UnitOfWorkDep) -> None:
    await jobs.cancel_job(uow, order_id=order_id, driver_id=user.id, reason=body.reason)


@router.post("/driver/orders/{order_id}/no-show")
async def report_no_show(order_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> OrderResponse:
    order = await jobs.report_no_show(uow, order_id=order_id, driver_id=user.id)
    return await build_order_response(uow.resources, order, OrderRole.DRIVER)


@router.post("/driver/orders/{order_id}/problem")
async def report_job_problem(
    order_id: UUID, body: JobProblemRequest, user: CurrentUser, uow: UnitOfWorkDep
) -> OrderResponse:
    order = await jobs.report_problem(uow, order_id=order_id, driver_id=user.id, request=body)
    return await build_order_response(uow.resources, order, OrderRole.DRIVER)


@router.get("/driver/earnings")
async def get_earnings(user: CurrentUser, uow: UnitOfWorkDep) -> EarningsResponse:
    return await earnings.get_earnings(uow, user.id)


@router.get("/driver/earnings/jobs")
async def list_job_earnings(page: PageRequestDep, user: CurrentUser, uow: UnitOfWorkDep) -> Page[JobEarningResponse]:
    return await earnings.list_job_earnings(uow, user.id, page)

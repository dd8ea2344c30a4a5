from fastapi import APIRouter

from dev.drivers import SAMPLE_VEHICLES, ensure_driver
from serba.drivers.models import Approval
from serba.drivers.schemas import VehicleResponse
from serba.geo.schemas import Vehicle
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.schemas import RequestModel
from serba.users.phone_numbers import normalize_phone_number
from serba.users.service import find_user_by_phone

router = APIRouter()


class DriverRequest(RequestModel):
    phone: str
    vehicle: Vehicle = Vehicle.MOTORCYCLE
    approval: Approval = Approval.APPROVED
    rejection_reason: str = "Foto SIM buram. Mohon unggah foto yang lebih jelas."


@router.post("/drivers")
async def register_driver(body: DriverRequest, uow: UnitOfWorkDep) -> VehicleResponse:
    """Give an existing user a registration, or change the approval of the one that the user has."""
    user = await find_user_by_phone(uow, normalize_phone_number(body.phone))
    if user is None:
        raise NotFoundError(resource="user")
    registration = await ensure_driver(uow, user, SAMPLE_VEHICLES[body.vehicle])
    registration.approval = body.approval
    registration.rejection_reason = body.rejection_reason if body.approval == Approval.REJECTED else None
    return VehicleResponse.model_validate(registration)

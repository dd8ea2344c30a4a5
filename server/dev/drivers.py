"""Driver registrations without the upload and the operator's review."""

from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageDraw

from serba.drivers.models import Approval, DriverProfile, DriverVehicle
from serba.drivers.schemas import DriverUpdateEvent
from serba.drivers.service import find_vehicle
from serba.geo.schemas import Vehicle
from serba.infrastructure.storage import save_file
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.users.models import User


class SampleVehicle(NamedTuple):
    vehicle: Vehicle
    model: str
    plate: str


SAMPLE_VEHICLES = {
    Vehicle.MOTORCYCLE: SampleVehicle(Vehicle.MOTORCYCLE, "Honda Vario", "B 3821 KQZ"),
    Vehicle.CAR: SampleVehicle(Vehicle.CAR, "Toyota Avanza", "B 1742 SRD"),
}


def draw_sample_licence(name: str) -> BytesIO:
    image = Image.new("RGB", (428, 270), "#F3F4F6")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, 428, 64), fill="#B91C1C")
    draw.text((20, 20), "CONTOH SIM", fill="white", font_size=24)
    draw.rounded_rectangle((20, 90, 130, 240), radius=8, fill="#CBD5E1")
    draw.text((150, 100), name, fill="#111827", font_size=20)
    output = BytesIO()
    image.save(output, "WEBP", method=0)
    output.seek(0)
    return output


async def ensure_driver(
    uow: UnitOfWork, user: User, sample: SampleVehicle, approval: Approval = Approval.APPROVED
) -> DriverVehicle:
    """Return the user's registration of this vehicle type, creating it with `approval` if it is absent."""
    if await uow.session.get(DriverProfile, user.id) is None:
        uow.session.add(DriverProfile(user_id=user.id))
        user.is_driver = True
    registration = await find_vehicle(uow, user.id, sample.vehicle)
    if registration is None:
        photo_key = await save_file(uow.settings, draw_sample_licence(user.name), suffix=".webp", visibility="private")
        registration = DriverVehicle(
            driver_id=user.id, licence_photo_key=photo_key, approval=approval, created_at=uow.now, **sample._asdict()
        )
        uow.session.add(registration)
    uow.publish_event(user.id, DriverUpdateEvent())
    return registration

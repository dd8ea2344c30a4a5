import os
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import select

from serba.drivers.errors import VehicleInUseError
from serba.drivers.models import DriverVehicle
from serba.drivers.service import approve_vehicle, reject_vehicle
from serba.infrastructure.storage import get_file_path
from tests.fixtures.shared_data import TYPED_INPUTS

PLATE_CASES = TYPED_INPUTS["plates"]
EXIF_CAMERA_MAKE = 0x010F


def encode_photo(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 40), "white")).save(output, image_format, **options)
    return output.getvalue()


def register_vehicle(user, *, vehicle="motorcycle", plate="b1234xyz", photo=None):
    fields = {"vehicle": vehicle, "model": "Honda Vario", "plate": plate}
    files = {"licencePhoto": ("sim.jpg", photo or encode_photo(), "image/jpeg")}
    return user.request("POST", "/driver/vehicles", data=fields, files=files)


async def list_vehicles(user):
    return (await user.get("/driver")).json()["vehicles"]


@pytest.fixture
def get_registration(open_uow):
    async def get_registration(vehicle="motorcycle"):
        async with open_uow() as uow:
            return await uow.session.scalar(select(DriverVehicle).where(DriverVehicle.vehicle == vehicle))

    return get_registration


@pytest.fixture
def reject_registration(open_uow, get_registration):
    async def reject_registration():
        registration = await get_registration()
        async with open_uow() as uow:
            return await reject_vehicle(uow, registration.id, reason="Foto buram")

    return reject_registration


async def test_unregistered_user_has_no_vehicles(create_user):
    assert await list_vehicles(await create_user()) == []


async def test_registration_is_pending(create_user):
    response = await register_vehicle(await create_user())

    assert response.status_code == 201
    assert response.json()["vehicles"][0]["approval"] == "pending"


@pytest.mark.parametrize("case", [case for case in PLATE_CASES if case["expected"]], ids=lambda case: case["input"])
async def test_typed_plate_is_normalized(create_user, case):
    response = await register_vehicle(await create_user(), plate=case["input"])

    assert response.json()["vehicles"][0]["plate"] == case["expected"]


@pytest.mark.parametrize("plate", ["1234", "B 0123 A", "ABC 1 D", "B 12345 A", "B 1 ABCD"])
async def test_malformed_plate_is_refused(create_user, plate):
    response = await register_vehicle(await create_user(), plate=plate)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_plate")


async def test_file_that_is_not_an_image_registers_nothing(create_user):
    user = await create_user()

    response = await register_vehicle(user, photo=b"%PDF-1.7")

    assert response.json()["code"] == "invalid_image"
    assert await list_vehicles(user) == []


async def test_photo_above_general_body_limit_is_accepted(create_user):
    photo = encode_photo(Image.frombytes("RGB", (700, 700), os.urandom(700 * 700 * 3)), "PNG")
    assert len(photo) > 1024 * 1024

    assert (await register_vehicle(await create_user(), photo=photo)).status_code == 201


async def test_photo_above_10_megabytes_returns_413(create_user):
    assert (await register_vehicle(await create_user(), photo=bytes(11 * 1024 * 1024))).status_code == 413


async def test_licence_photo_loses_its_metadata(create_user, get_registration, settings):
    exif = Image.Exif()
    exif[EXIF_CAMERA_MAKE] = "Kamera Uji"

    await register_vehicle(await create_user(), photo=encode_photo(exif=exif))

    with Image.open(get_file_path(settings, (await get_registration()).licence_photo_key)) as image:
        assert dict(image.getexif()) == {}


async def test_licence_photo_is_not_public(client, create_user, get_registration):
    await register_vehicle(await create_user())

    file_name = (await get_registration()).licence_photo_key.split("/")[-1]

    assert (await client.get(f"/media/{file_name}")).status_code == 404


async def test_21st_registration_in_an_hour_returns_429(create_user):
    user = await create_user()

    status_codes = [(await register_vehicle(user)).status_code for _ in range(21)]

    assert status_codes.index(429) == 20


async def test_second_motorcycle_is_refused(create_user):
    user = await create_user()
    await register_vehicle(user)

    assert (await register_vehicle(user, plate="B 1 A")).json()["code"] == "vehicle_already_registered"


async def test_motorcycle_and_car_are_approved_separately(create_user, get_registration, open_uow):
    user = await create_user()
    await register_vehicle(user)
    await register_vehicle(user, vehicle="car")

    async with open_uow() as uow:
        await approve_vehicle(uow, (await get_registration("car")).id)

    approvals = {vehicle["vehicle"]: vehicle["approval"] for vehicle in await list_vehicles(user)}
    assert approvals == {"motorcycle": "pending", "car": "approved"}


async def test_rejection_shows_reason(create_user, reject_registration):
    user = await create_user()
    await register_vehicle(user)

    await reject_registration()

    [vehicle] = await list_vehicles(user)
    assert (vehicle["approval"], vehicle["rejectionReason"]) == ("rejected", "Foto buram")


async def test_resubmission_replaces_rejected_registration(create_user, reject_registration, settings):
    user = await create_user()
    await register_vehicle(user)
    rejected = await reject_registration()

    await register_vehicle(user, plate="B 9 Z")

    [vehicle] = await list_vehicles(user)
    assert (vehicle["approval"], vehicle["plate"], vehicle["rejectionReason"]) == ("pending", "B 9 Z", None)
    assert not get_file_path(settings, rejected.licence_photo_key).exists()


async def test_vehicle_of_online_driver_cannot_be_rejected(create_driver, reject_registration):
    await create_driver()

    with pytest.raises(VehicleInUseError):
        await reject_registration()

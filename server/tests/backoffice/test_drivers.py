import pytest
from sqlalchemy import select

from serba.drivers.models import Approval, DriverVehicle
from tests.fixtures.backoffice import create_png


@pytest.fixture
def get_vehicle(open_uow):
    async def get_vehicle():
        async with open_uow() as uow:
            return (await uow.session.scalars(select(DriverVehicle))).one()

    return get_vehicle


@pytest.fixture
async def pending_vehicle(create_user, get_vehicle):
    user = await create_user(name="Joko Susilo")
    files = {"licencePhoto": ("sim.png", create_png(), "image/png")}
    fields = {"vehicle": "motorcycle", "model": "Honda Beat", "plate": "B 1234 XYZ"}
    await user.request("POST", "/driver/vehicles", data=fields, files=files)
    return await get_vehicle()


async def test_dashboard_counts_pending_registration(operator, pending_vehicle):
    assert "Driver registrations 1" in (await operator.get("/")).visible_text


async def test_pending_list_names_driver(operator, pending_vehicle):
    assert "B 1234 XYZ Joko Susilo" in (await operator.get("/registrations/list")).visible_text


async def test_licence_photo_is_sent_to_operator(operator, pending_vehicle):
    response = await operator.get(f"/registrations/licence/{pending_vehicle.id}")

    assert response.headers["content-type"] == "image/webp"


async def test_licence_photo_needs_sign_in(client, pending_vehicle):
    response = await client.get(f"/admin/registrations/licence/{pending_vehicle.id}")

    assert response.headers["location"] == "/admin/login"


async def test_approve_changes_registration(operator, pending_vehicle, get_vehicle):
    response = await operator.run_action("registrations", "approve", pending_vehicle.id)

    assert "The registration is approved." in response.visible_text
    assert (await get_vehicle()).approval == Approval.APPROVED


async def test_reject_is_audited_with_reason(operator, pending_vehicle, list_audit_entries):
    await operator.run_action("registrations", "reject", pending_vehicle.id, reason="Foto buram")

    [entry] = await list_audit_entries("registrations")
    assert (entry.action_name, entry.target_id, entry.details) == (
        "reject",
        pending_vehicle.id,
        {"reason": "Foto buram"},
    )


async def test_reject_needs_reason(operator, pending_vehicle, get_vehicle):
    response = await operator.run_action("registrations", "reject", pending_vehicle.id, reason=" ")

    assert "Reason This is required." in response.visible_text
    assert (await get_vehicle()).approval == Approval.PENDING


async def test_refused_action_is_explained_and_not_audited(operator, create_driver, get_vehicle, list_audit_entries):
    await create_driver()

    response = await operator.run_action("registrations", "reject", (await get_vehicle()).id, reason="SIM habis")

    assert "Suspend the driver first." in response.visible_text
    assert await list_audit_entries("registrations") == []


async def test_suspend_takes_driver_offline(operator, create_driver):
    driver = await create_driver()

    await operator.run_action("drivers", "suspend", driver.id, reason="Laporan pelanggan")

    profile = (await driver.get("/driver")).json()
    assert (profile["online"], profile["suspensionReason"]) == (False, "Laporan pelanggan")


async def test_reinstate_ends_suspension(operator, create_driver):
    driver = await create_driver()
    await operator.run_action("drivers", "suspend", driver.id, reason="Laporan pelanggan")

    await operator.run_action("drivers", "reinstate", driver.id)

    assert (await driver.get("/driver")).json()["isSuspended"] is False

import re
from dataclasses import replace

import pytest

from serba.providers.errors import ProviderError
from tests.fixtures.orders import get_order
from tests.fixtures.responses import get_refusal
from tests.fixtures.safety import RECIPIENT_PHONE, share_order

ENGLISH = {"Accept-Language": "en-US,en;q=0.9,id;q=0.8"}


class FailingSmsSender:
    async def send_sms(self, message):
        raise ProviderError("sms", "timeout")


async def test_page_shows_status_driver_plate_and_arrival_time(client, customer, ride):
    page = await client.get(await share_order(customer, ride), headers=ENGLISH)

    assert page.status_code == 200
    for expected_text in ["On the way", "Budi Santoso", ride["driver"]["plate"], "Arrives around", 'class="vehicle"']:
        assert expected_text in page.text


async def test_page_shows_no_phone_number_price_or_order_id(client, customer, driver, create_parcel, advance_order):
    parcel = await advance_order(await create_parcel(customer), driver, "picked_up")

    page = await client.get(await share_order(customer, parcel))

    assert not re.search(rf"\+62|Rp|20\.?000|{parcel['id']}", page.text)


async def test_page_loads_every_resource_from_this_server(client, customer, ride):
    page = await client.get(await share_order(customer, ride))

    urls = set(re.findall(r'(?:href|src)="([^"]+)"', page.text)) - {"tel:112"}
    assert any(url.startswith("/map/tiles/") for url in urls)
    assert all(re.match("/[a-z]", url) for url in urls)
    assert {(await client.get(url)).status_code for url in urls} == {200}


@pytest.mark.parametrize(("header", "language"), [("id-ID", "id"), ("fr,en;q=0.5", "en"), ("fr", "id"), ("", "id")])
async def test_page_uses_viewer_language(client, header, language):
    page = await client.get("/share/unknown", headers={"Accept-Language": header})

    assert f'<html lang="{language}">' in page.text


async def test_page_escapes_user_text(client, customer, ride):
    await customer.patch("/me", {"name": "<b>Siti</b>"})

    page = await client.get(await share_order(customer, ride))

    assert "&lt;b&gt;Siti" in page.text


async def test_old_position_is_shown_as_stale_without_arrival_time(client, clock, customer, ride):
    clock.advance(seconds=31)

    page = await client.get(await share_order(customer, ride), headers=ENGLISH)

    assert 'class="vehicle stale"' in page.text
    assert "Arrives around" not in page.text


@pytest.mark.parametrize("token", ["A" * 22, "short", "%00" * 22])
async def test_wrong_token_returns_404(client, customer, ride, token):
    await share_order(customer, ride)

    assert (await client.get(f"/share/{token}")).status_code == 404


async def test_link_ends_with_order(client, customer, driver, ride, advance_order):
    url = await share_order(customer, ride)
    await advance_order(ride, driver, "completed")

    page = await client.get(url)

    assert page.status_code == 410
    assert "Budi" not in page.text


async def test_revoked_link_stays_invalid_after_sharing_again(client, customer, ride):
    revoked_url = await share_order(customer, ride)
    await customer.delete(f"/orders/{ride['id']}/share-link")

    new_url = await share_order(customer, ride)

    assert [(await client.get(url)).status_code for url in (revoked_url, new_url)] == [404, 200]


async def test_sharing_twice_returns_one_link(customer, ride):
    assert await share_order(customer, ride) == await share_order(customer, ride)


async def test_only_customer_sees_that_order_is_shared(customer, driver, ride):
    await share_order(customer, ride)

    assert [(await get_order(user, ride))["isShared"] for user in (customer, driver)] == [True, False]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_driver_cannot_change_link(driver, ride, method):
    assert (await driver.request(method, f"/orders/{ride['id']}/share-link")).status_code == 404


async def test_ended_order_cannot_be_shared(customer, driver, ride, advance_order):
    await advance_order(ride, driver, "completed")

    assert get_refusal(await customer.put(f"/orders/{ride['id']}/share-link")) == (409, "order_not_shareable")


async def test_recipient_gets_one_sms_with_link_at_pickup(customer, driver, create_parcel, advance_order, list_sms):
    parcel = await advance_order(await create_parcel(customer), driver, "arrived_pickup")
    assert await list_sms(RECIPIENT_PHONE) == []

    await driver.set_status(parcel, "picked_up")
    await driver.set_status(parcel, "picked_up")

    [text] = await list_sms(RECIPIENT_PHONE)
    assert text.endswith(await share_order(customer, parcel))


async def test_sms_is_retried_after_provider_failure(
    resources, providers, clock, customer, driver, create_parcel, advance_order, list_sms, run_periodic_tasks
):
    resources.providers = replace(providers, sms=FailingSmsSender())
    await advance_order(await create_parcel(customer), driver, "picked_up")
    await run_periodic_tasks()

    resources.providers = providers
    clock.advance(seconds=15)

    assert len(await list_sms(RECIPIENT_PHONE)) == 1

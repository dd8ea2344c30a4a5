"""Guarantees that hold for every view."""

from uuid import uuid4

import pytest

from serba.backoffice.urls import get_action_url
from serba.infrastructure.discovery import import_modules

VIEWS = [view for module in import_modules("serba.backoffice.views", "*_views.py") for view in module.VIEWS]
ACTION_URLS = [
    get_action_url(view.slug, action.name, record_id)
    for view in VIEWS
    for actions, record_id in ((view.list_actions, None), (view.record_actions, uuid4()))
    for action in actions
]
MERCHANT = {"nmid": "ID1", "name": "Warung", "city": "Jakarta"}


async def test_every_tab_and_search_renders(operator, create_user, create_driver, create_ride):
    await create_driver()
    await create_ride(await create_user(balance=50_000))
    for view in VIEWS:
        for params in [{"search": "0812 3456 7890"}, {"search": "100%\x00"}, {}, *({"tab": t.name} for t in view.tabs)]:
            assert (await operator.get(f"/{view.slug}/list", **params)).status_code == 200, (view.slug, params)


async def test_every_page_needs_sign_in(client):
    for url in ["/admin/", *(f"/admin/{view.slug}/list" for view in VIEWS), *ACTION_URLS]:
        assert (await client.get(url)).headers["location"] == "/admin/login", url


async def test_every_post_needs_csrf_token(operator):
    for url in [*ACTION_URLS, "/admin/login", "/admin/logout"]:
        assert (await operator.request("POST", url, data={"csrf_token": "wrong"})).status_code == 403, url


async def test_generic_writes_are_refused(operator):
    for view in VIEWS:
        for method, path in (("POST", "create"), ("POST", f"edit/{uuid4()}"), ("DELETE", f"delete?pks={uuid4()}")):
            assert (await operator.request(method, f"/admin/{view.slug}/{path}")).status_code == 403, view.slug


@pytest.mark.parametrize("record_id", ["not-an-id", uuid4().hex], ids=["malformed", "unknown"])
async def test_missing_record_returns_404(operator, record_id):
    assert (await operator.get(f"/users/details/{record_id}")).status_code == 404


async def test_markup_in_name_stays_text(operator, create_user, create_ride):
    user = await create_user(name="<b>x</b>", balance=50_000)
    await create_ride(user)

    for path in ("/users/list", f"/users/details/{user.id}", "/orders/list"):
        html = (await operator.get(path)).text
        assert "&lt;b&gt;x&lt;/b&gt;" in html
        assert "<b>x" not in html


async def test_refused_form_keeps_typed_values_as_text(operator):
    response = await operator.run_action("merchants", "create", **MERCHANT | {"name": '"><b>x</b>', "city": ""})

    assert 'value="&#34;&gt;&lt;b&gt;x&lt;/b&gt;"' in response.text


async def test_repeated_submission_runs_once(operator, list_audit_entries):
    fields = MERCHANT | {"submission_id": str(uuid4())}
    await operator.run_action("merchants", "create", **fields)

    response = await operator.run_action("merchants", "create", **fields)

    assert "already submitted" in response.visible_text
    assert len(await list_audit_entries("merchants")) == 1


async def test_details_page_shows_audit_entry_of_creation(operator):
    response = await operator.run_action("merchants", "create", **MERCHANT)

    assert "Putri Handayani Create" in response.visible_text

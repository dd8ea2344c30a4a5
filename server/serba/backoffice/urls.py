"""Paths without a host, so that they are right behind any proxy."""

from urllib.parse import urlencode

BASE_PATH = "/admin"
DASHBOARD_URL = f"{BASE_PATH}/"
SIGN_IN_URL = f"{BASE_PATH}/login"


def add_query(path: str, **parameters: object) -> str:
    query = urlencode({name: value for name, value in parameters.items() if value})
    return f"{path}?{query}" if query else path


def get_list_url(view_slug: str, **parameters: object) -> str:
    return add_query(f"{BASE_PATH}/{view_slug}/list", **parameters)


def get_details_url(view_slug: str, record_id: object) -> str:
    return f"{BASE_PATH}/{view_slug}/details/{record_id}"


def get_action_url(view_slug: str, action_name: str, record_id: object = None) -> str:
    return add_query(f"{BASE_PATH}/{view_slug}/actions/{action_name}", id=record_id)

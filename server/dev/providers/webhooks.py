import httpx

from serba.providers.signed_http import SIGNATURE_HEADER, ProviderMessage, sign_body

WEBHOOK_SECRET = "development-only-webhook-secret"


async def post_webhook(client: httpx.AsyncClient, path: str, message: ProviderMessage) -> httpx.Response:
    body = message.model_dump_json().encode()
    headers = {"Content-Type": "application/json", SIGNATURE_HEADER: sign_body(WEBHOOK_SECRET, body)}
    return await client.post(path, content=body, headers=headers)

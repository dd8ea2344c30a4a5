"""The HTTP contract that all production adapters share: JSON bodies, signed in both directions."""

import hmac

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from serba.providers.calls import TIMEOUT_SECONDS, guard_call
from serba.providers.errors import InvalidSignatureError

SIGNATURE_HEADER = "X-Signature"


class ProviderMessage(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, frozen=True)


def sign_body(secret: str, body: bytes) -> str:
    return hmac.new(secret.encode(), body, "sha256").hexdigest()


def verify_signature(secret: str, body: bytes, signature: str) -> None:
    if not hmac.compare_digest(sign_body(secret, body).encode(), signature.encode()):
        raise InvalidSignatureError(f"{SIGNATURE_HEADER} does not match the body")


class SignedHttpClient:
    def __init__(self, provider_name: str, url: str, secret: str, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self.provider_name = provider_name
        self.secret = secret
        self.timeout_seconds = timeout_seconds
        self.client = httpx.AsyncClient(base_url=url, timeout=None)

    async def post_message[T: ProviderMessage](self, path: str, message: ProviderMessage, reply_model: type[T]) -> T:
        body = message.model_dump_json().encode()
        headers = {"Content-Type": "application/json", SIGNATURE_HEADER: sign_body(self.secret, body)}
        failure_types = (httpx.HTTPError, InvalidSignatureError, ValidationError)
        async with guard_call(self.provider_name, f"POST {path}", self.timeout_seconds, failure_types):
            response = await self.client.post(path, content=body, headers=headers)
            response.raise_for_status()
            verify_signature(self.secret, response.content, response.headers.get(SIGNATURE_HEADER, ""))
            return reply_model.model_validate_json(response.content)

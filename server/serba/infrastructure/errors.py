from typing import ClassVar

from pydantic.alias_generators import to_camel


class ApiError(Exception):
    """A refusal with a stable `code`. Keyword arguments fill `message_template` and become the response's details."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    message_template: ClassVar[str]

    def __init__(self, **details: object) -> None:
        super().__init__(self.message_template.format(**details))
        self.details = details

    def serialize_details(self) -> dict[str, object]:
        return {to_camel(name): value for name, value in self.details.items()}


class ForbiddenError(ApiError):
    status_code = 403


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message_template = "The credential is missing, invalid or revoked"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message_template = "resource={resource} does not exist or belongs to another user"


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    message_template = "method={method} is not supported on this path"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    message_template = "The request body exceeds the size limit of this operation"


class InvalidRequestError(InvalidInputError):
    code = "invalid_request"
    message_template = "The request is malformed: {fields}"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message_template = "limit_name={limit_name} is exceeded; retry_after_seconds={retry_after_seconds}"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message_template = "The server failed to process the request"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message_template = "dependency={dependency} is unavailable"

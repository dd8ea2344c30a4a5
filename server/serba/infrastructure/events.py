from uuid import UUID

from serba.infrastructure.schemas import ResponseModel


class Event(ResponseModel):
    """A socket message. A subclass narrows `type` to a literal and adds `data`; it then appears in the OpenAPI file."""

    type: str


def get_user_channel(user_id: UUID) -> str:
    return f"user:{user_id}"

from uuid import UUID

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.notifications.sms_models import PendingSms

MAX_NAME_LENGTH = 24


def sanitize_name(name: str) -> str:
    """Keep only letters and spaces, so that a typed name cannot put a link or a number into an SMS."""
    letters = "".join(character if character.isalpha() else " " for character in name)
    return " ".join(letters.split())[:MAX_NAME_LENGTH].rstrip()


def queue_sms(uow: UnitOfWork, *, user_id: UUID, phone: str, text: str) -> None:
    now = uow.now
    uow.session.add(PendingSms(user_id=user_id, phone=phone, text=text, created_at=now, next_attempt_at=now))

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.notifications.models import NotificationChannel, PendingNotification, PushPlatform, PushToken
from serba.users.models import Language


@dataclass(frozen=True)
class NotificationTemplate:
    """Each language has a title and a body with `str.format` fields. A tap opens the app's route `screen`."""

    channel: NotificationChannel
    screen: str
    indonesian: tuple[str, str]
    english: tuple[str, str]
    lifetime: timedelta = timedelta(hours=6)


def format_rupiah(amount: int) -> str:
    return f"Rp{amount:,}".replace(",", ".")


def queue_notification(
    uow: UnitOfWork,
    user_id: UUID,
    template: NotificationTemplate,
    *,
    screen_params: dict[str, str] | None = None,
    **values: object,
) -> None:
    texts = {Language.INDONESIAN: template.indonesian, Language.ENGLISH: template.english}
    now = uow.now
    uow.session.add(
        PendingNotification(
            user_id=user_id,
            channel=template.channel,
            texts_by_language={language: [text.format(**values) for text in pair] for language, pair in texts.items()},
            data={"screen": template.screen, "params": screen_params or {}},
            created_at=now,
            next_attempt_at=now,
            expires_at=now + template.lifetime,
        )
    )


async def register_push_token(uow: UnitOfWork, *, session_id: UUID, token: str, platform: PushPlatform) -> None:
    """Replace the session's token. A token moves to the session that registered it last."""
    await uow.session.execute(delete(PushToken).where(PushToken.session_id == session_id))
    owner = {"session_id": session_id, "platform": platform}
    statement = insert(PushToken).values(token=token, **owner)
    await uow.session.execute(statement.on_conflict_do_update(index_elements=["token"], set_=owner))

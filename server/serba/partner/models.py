from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from serba.infrastructure.database import Entity


class PartnerKey(Entity):
    __tablename__ = "partner_keys"

    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id", ondelete="CASCADE"), index=True)
    key_hash: Mapped[str] = mapped_column(unique=True)
    # The key's last characters, by which an operator tells keys apart.
    key_hint: Mapped[str]
    revoked_at: Mapped[datetime | None]

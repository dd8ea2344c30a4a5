from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from serba.infrastructure.database import Entity
from serba.wallet.models import TransactionStatus


class TopupMethod(StrEnum):
    VIRTUAL_ACCOUNT = "virtual_account"
    RETAIL_OUTLET = "retail_outlet"


class TopupChannel(StrEnum):
    BCA = "bca"
    MANDIRI = "mandiri"
    BRI = "bri"
    BNI = "bni"
    ALFAMART = "alfamart"
    INDOMARET = "indomaret"


CHANNELS_BY_METHOD = {
    TopupMethod.VIRTUAL_ACCOUNT: [TopupChannel.BCA, TopupChannel.MANDIRI, TopupChannel.BRI, TopupChannel.BNI],
    TopupMethod.RETAIL_OUTLET: [TopupChannel.ALFAMART, TopupChannel.INDOMARET],
}


class Topup(Entity):
    __tablename__ = "topups"
    __table_args__ = (Index(None, "next_check_at", postgresql_where=text("status = 'pending'")),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    amount: Mapped[int]
    method: Mapped[TopupMethod]
    channel: Mapped[TopupChannel]
    status: Mapped[TransactionStatus]
    payment_code: Mapped[str]
    expires_at: Mapped[datetime]
    next_check_at: Mapped[datetime]

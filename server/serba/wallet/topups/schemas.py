from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from serba.infrastructure.schemas import Amount, RequestModel, ResponseModel
from serba.wallet.models import TransactionStatus
from serba.wallet.topups.models import CHANNELS_BY_METHOD, TopupChannel, TopupMethod


class TopupRequest(RequestModel):
    """`channel` defaults to the method's first channel."""

    amount: Amount
    method: TopupMethod
    channel: TopupChannel | None = None

    @model_validator(mode="after")
    def check_channel(self) -> Self:
        if self.channel and self.channel not in CHANNELS_BY_METHOD[self.method]:
            raise ValueError(f"channel={self.channel} does not belong to method={self.method}")
        return self


class TopupInstructions(ResponseModel):
    channel: TopupChannel
    payment_code: str
    expires_at: datetime


class TopupResponse(ResponseModel):
    id: UUID
    amount: int
    method: TopupMethod
    status: TransactionStatus
    is_expired: bool
    instructions: TopupInstructions
    created_at: datetime


class TopupOptions(ResponseModel):
    min_amount: int
    max_amount: int
    channels_by_method: dict[TopupMethod, list[TopupChannel]]

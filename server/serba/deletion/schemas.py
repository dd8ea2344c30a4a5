from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from serba.infrastructure.schemas import MAX_AMOUNT, RequestModel, ResponseModel


class BlockerType(StrEnum):
    BALANCE = "balance"
    COMMISSION_DEBT = "commission_debt"
    ACTIVE_ORDER = "active_order"
    ACTIVE_JOB = "active_job"
    PENDING_TOPUP = "pending_topup"
    PENDING_BILL = "pending_bill"
    PENDING_WITHDRAWAL = "pending_withdrawal"


class DeletionBlocker(ResponseModel):
    type: BlockerType
    amount: int
    ref_id: UUID = Field(description="The order, top-up, bill payment or withdrawal's transaction; else the user.")


class DeletionStatus(ResponseModel):
    blockers: list[DeletionBlocker]
    forfeit_amount: int = Field(description="A balance too small to transfer, which the user must give up; else 0.")
    grace_period_days: int
    due_at: datetime | None = Field(description="When erasure runs. Null without a request.")


class DeletionConfirmation(RequestModel):
    forfeit_amount: Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT)] = 0

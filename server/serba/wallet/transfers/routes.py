from fastapi import APIRouter

from serba.auth.dependencies import CurrentUser, IdempotencyDep
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.pagination import Page
from serba.users.phone_numbers import normalize_phone_number
from serba.users.service import find_user_by_phone
from serba.wallet import limits
from serba.wallet.authorization import authorize_payout
from serba.wallet.receipts.schemas import PaymentReceipt
from serba.wallet.receipts.service import serialize_receipt
from serba.wallet.schemas import TransferLimits
from serba.wallet.transfers import recipients, service
from serba.wallet.transfers.schemas import RecipientRequest, RecipientResponse, TransferRequest

router = APIRouter(prefix="/wallet", tags=["transfers"])


@router.get("/transfer-limits")
async def get_transfer_limits(user: CurrentUser, uow: UnitOfWorkDep) -> TransferLimits:
    """The limits also apply to withdrawals. `remainingAmount` is what is left of today's `dailyLimit`."""
    return await limits.get_transfer_limits(uow, user.id)


@router.post("/recipient-lookups")
async def look_up_recipient(body: RecipientRequest, user: CurrentUser, uow: UnitOfWorkDep) -> RecipientResponse:
    return await recipients.look_up_recipient(uow, sender_id=user.id, phone=normalize_phone_number(body.phone))


@router.get("/recent-recipients")
async def list_recent_recipients(user: CurrentUser, uow: UnitOfWorkDep) -> Page[RecipientResponse]:
    return Page(items=await recipients.list_recent_recipients(uow, user.id))


@router.post("/transfers", status_code=201)
async def create_transfer(
    body: TransferRequest, user: CurrentUser, uow: UnitOfWorkDep, idempotency: IdempotencyDep
) -> PaymentReceipt:
    phone = normalize_phone_number(body.recipient_phone)
    await idempotency.claim_key(body)
    await authorize_payout(uow, user, pin=body.pin, biometric_credential=body.biometric_credential)
    recipient = await find_user_by_phone(uow, phone)
    debit = await service.create_transfer(uow, sender=user, recipient=recipient, amount=body.amount, note=body.note)
    return await idempotency.store_response(serialize_receipt(debit))

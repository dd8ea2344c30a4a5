from fastapi import APIRouter

from serba.auth.dependencies import CurrentUser, IdempotencyDep
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.wallet.authorization import authorize_payout
from serba.wallet.qr import inquiries, payments
from serba.wallet.qr.schemas import OwnQrCode, QrInquiryRequest, QrInquiryResponse, QrPaymentRequest
from serba.wallet.receipts.schemas import PaymentReceipt
from serba.wallet.receipts.service import get_receipt

router = APIRouter(prefix="/wallet", tags=["QR Pay"])


@router.get("/qr-code")
async def get_own_qr_code(user: CurrentUser) -> OwnQrCode:
    return OwnQrCode(payload=inquiries.build_user_payload(user.id))


@router.post("/qr-inquiries")
async def create_qr_inquiry(body: QrInquiryRequest, user: CurrentUser, uow: UnitOfWorkDep) -> QrInquiryResponse:
    """Repeat the inquiry with the payer's `amount` and `tip` to get the fee and the total."""
    return inquiries.serialize_inquiry(await inquiries.create_inquiry(uow, payer_id=user.id, request=body))


@router.post("/qr-payments", status_code=201)
async def create_qr_payment(
    body: QrPaymentRequest, user: CurrentUser, uow: UnitOfWorkDep, idempotency: IdempotencyDep
) -> PaymentReceipt:
    await idempotency.claim_key(body)
    await authorize_payout(uow, user, pin=body.pin, biometric_credential=body.biometric_credential)
    debit = await payments.pay_code(uow, payer=user, request=body)
    return await idempotency.store_response(await get_receipt(uow, user_id=user.id, transaction_id=debit.id))

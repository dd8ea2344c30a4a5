from fastapi import APIRouter, Depends

from serba.auth.dependencies import CurrentUser, IdempotencyDep
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.providers.payment_gateway import PayoutStatus
from serba.wallet.authorization import authorize_payout
from serba.wallet.gateway_webhooks import verify_gateway_signature
from serba.wallet.receipts.schemas import PaymentReceipt
from serba.wallet.receipts.service import serialize_receipt
from serba.wallet.withdrawals import bank_accounts, service
from serba.wallet.withdrawals.models import Bank
from serba.wallet.withdrawals.schemas import (
    BankAccountInquiry,
    BankAccountRequest,
    WithdrawalOptions,
    WithdrawalRequest,
)

router = APIRouter(tags=["withdrawals"])


@router.get("/wallet/withdrawal-options")
async def get_withdrawal_options(user: CurrentUser, uow: UnitOfWorkDep) -> WithdrawalOptions:
    return WithdrawalOptions(banks=list(Bank), recent_accounts=await bank_accounts.list_recent_accounts(uow, user.id))


@router.post("/wallet/bank-account-inquiries")
async def inquire_bank_account(body: BankAccountRequest, user: CurrentUser, uow: UnitOfWorkDep) -> BankAccountInquiry:
    return await bank_accounts.inquire_bank_account(uow, user=user, request=body)


@router.post("/wallet/withdrawals", status_code=201)
async def create_withdrawal(
    body: WithdrawalRequest, user: CurrentUser, uow: UnitOfWorkDep, idempotency: IdempotencyDep
) -> PaymentReceipt:
    await idempotency.replay_if_repeated(body)
    await authorize_payout(uow, user, pin=body.pin)
    account = await bank_accounts.inquire_bank_account(uow, user=user, request=body)
    await idempotency.claim_key(body)
    withdrawal = await service.create_withdrawal(uow, user=user, account=account, request=body)
    return await idempotency.store_response(serialize_receipt(withdrawal.hold, withdrawal))


@router.post("/webhooks/gateway/payouts", status_code=204, dependencies=[Depends(verify_gateway_signature)])
async def receive_payout_status(body: PayoutStatus, uow: UnitOfWorkDep) -> None:
    await service.apply_payout_status(uow, body)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from serba.auth.dependencies import CurrentUser, IdempotencyDep
from serba.bills import inquiries, payments, products, saved_bills, schemas
from serba.bills.biller_requests import process_payment
from serba.bills.catalogue import PROVIDERS, BillCategory
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.pagination import Page, PageRequestDep
from serba.providers.biller import AccountDetails
from serba.wallet.authorization import authorize_payout

router = APIRouter(prefix="/bills", tags=["bills"])


@router.get("/providers")
async def list_bill_providers(user: CurrentUser) -> Page[schemas.BillProviderResponse]:
    return Page(items=[schemas.BillProviderResponse.model_validate(provider) for provider in PROVIDERS])


@router.get("/products")
async def list_bill_products(
    category: BillCategory,
    user: CurrentUser,
    uow: UnitOfWorkDep,
    provider_code: Annotated[str | None, Query(alias="providerCode", max_length=64)] = None,
) -> Page[schemas.BillProductResponse]:
    rows = await products.list_products(uow, category=category, provider_code=provider_code)
    return Page(items=[schemas.BillProductResponse.model_validate(row) for row in rows])


@router.post("/account-lookups")
async def look_up_bill_account(
    body: schemas.BillAccountRequest, user: CurrentUser, uow: UnitOfWorkDep
) -> AccountDetails:
    return await inquiries.look_up_account(uow, user_id=user.id, request=body)


@router.post("/inquiries", status_code=201)
async def create_bill_inquiry(
    body: schemas.BillInquiryRequest, user: CurrentUser, uow: UnitOfWorkDep
) -> schemas.BillInquiryResponse:
    inquiry = await inquiries.create_inquiry(uow, user_id=user.id, request=body)
    return schemas.BillInquiryResponse.model_validate(inquiry)


@router.post("/payments", status_code=201)
async def create_bill_payment(
    body: schemas.BillPaymentRequest, user: CurrentUser, uow: UnitOfWorkDep, idempotency: IdempotencyDep
) -> schemas.BillPaymentResponse:
    await idempotency.claim_key(body)
    await authorize_payout(uow, user, pin=body.pin)
    payment = await payments.create_payment(uow, user_id=user.id, request=body)
    # If this process stops first, the periodic check sends the payment.
    uow.run_after_response(lambda: process_payment(uow.resources, payment.id, is_first_attempt=True))
    return await idempotency.store_response(schemas.BillPaymentResponse.model_validate(payment))


@router.get("/payments")
async def list_bill_payments(
    user: CurrentUser, uow: UnitOfWorkDep, page: PageRequestDep
) -> Page[schemas.BillPaymentResponse]:
    rows, next_cursor = await payments.list_payments(uow, user_id=user.id, page=page)
    return Page(items=[schemas.BillPaymentResponse.model_validate(row) for row in rows], next_cursor=next_cursor)


@router.get("/payments/{payment_id}")
async def get_bill_payment(payment_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> schemas.BillPaymentResponse:
    payment = await payments.get_payment(uow, user_id=user.id, payment_id=payment_id)
    return schemas.BillPaymentResponse.model_validate(payment)


@router.get("/saved")
async def list_saved_bills(user: CurrentUser, uow: UnitOfWorkDep) -> Page[schemas.SavedBillResponse]:
    rows = await saved_bills.list_saved_bills(uow, user.id)
    return Page(items=[schemas.SavedBillResponse.model_validate(row) for row in rows])


@router.put("/saved")
async def save_bill(body: schemas.SavedBillRequest, user: CurrentUser, uow: UnitOfWorkDep) -> schemas.SavedBillResponse:
    return schemas.SavedBillResponse.model_validate(await saved_bills.save_bill(uow, user_id=user.id, request=body))


@router.delete("/saved/{saved_bill_id}", status_code=204)
async def delete_saved_bill(saved_bill_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> None:
    await saved_bills.delete_saved_bill(uow, user_id=user.id, saved_bill_id=saved_bill_id)

from uuid import UUID

from fastapi import APIRouter

from serba.auth.dependencies import CurrentUser
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.orders import sharing
from serba.orders.schemas import OrderResponse
from serba.orders.serialization import serialize_order
from serba.orders.values import OrderRole
from serba.safety import alerts, contacts
from serba.safety.schemas import (
    CurrentEmergencyContact,
    EmergencyContactRequest,
    SafetyAlertRequest,
    SafetyAlertResponse,
    ShareLinkResponse,
)

router = APIRouter(tags=["safety"])


@router.get("/me/emergency-contact")
async def get_emergency_contact(user: CurrentUser, uow: UnitOfWorkDep) -> CurrentEmergencyContact:
    return CurrentEmergencyContact(contact=await contacts.find_contact(uow, user.id))


@router.put("/me/emergency-contact")
async def save_emergency_contact(
    body: EmergencyContactRequest, user: CurrentUser, uow: UnitOfWorkDep
) -> CurrentEmergencyContact:
    return CurrentEmergencyContact(contact=await contacts.save_contact(uow, user, body))


@router.delete("/me/emergency-contact", status_code=204)
async def delete_emergency_contact(user: CurrentUser, uow: UnitOfWorkDep) -> None:
    await contacts.delete_contact(uow, user.id)


@router.put("/orders/{order_id}/share-link")
async def share_order(order_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> ShareLinkResponse:
    """Return the order's link, creating it if absent."""
    return ShareLinkResponse(url=await sharing.share_order(uow, order_id=order_id, customer_id=user.id))


@router.delete("/orders/{order_id}/share-link")
async def revoke_share_link(order_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> OrderResponse:
    order = await sharing.revoke_share_link(uow, order_id=order_id, customer_id=user.id)
    return serialize_order(order, OrderRole.CUSTOMER, uow.now)


@router.post("/orders/{order_id}/safety-alerts", status_code=201)
async def raise_safety_alert(
    order_id: UUID, body: SafetyAlertRequest, user: CurrentUser, uow: UnitOfWorkDep
) -> SafetyAlertResponse:
    alert = await alerts.raise_alert(uow, order_id=order_id, customer_id=user.id, position=body.position)
    return SafetyAlertResponse.model_validate(alert)

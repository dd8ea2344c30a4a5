from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from serba.infrastructure.schemas import Note, RequestModel, ResponseModel
from serba.orders.values import CancelCause, OrderStatus, PaymentMethod, RestaurantStatus
from serba.restaurants.cart import CartLine
from serba.restaurants.schemas import DishPrice


class RestaurantUpdate(RequestModel):
    is_accepting_orders: StrictBool


class MenuItemUpdate(RequestModel):
    price: DishPrice | None = None
    available: StrictBool | None = None


class RejectionRequest(RequestModel):
    reason: Annotated[Note, Field(min_length=1, description="Shown to the customer.")]


class PartnerOrder(ResponseModel):
    """An order without the customer's name, address or phone number."""

    id: UUID
    created_at: datetime
    version: int
    status: OrderStatus
    restaurant_status: RestaurantStatus
    cancel_cause: CancelCause | None
    items: list[CartLine]
    subtotal: int
    payment_method: PaymentMethod = Field(description="With `cash`, the driver pays the subtotal at pickup.")
    driver_plate: str | None


class PartnerBalance(ResponseModel):
    amount_owed: int = Field(description="What the platform owes the restaurant.")

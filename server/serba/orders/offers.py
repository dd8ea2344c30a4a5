from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from serba.infrastructure.clock import get_remaining_seconds
from serba.infrastructure.database import with_row_lock
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders.driver_schemas import ClosedOffer, OfferClosedEvent, OfferEvent, OfferResponse
from serba.orders.models import IS_OPEN_OFFER, Offer, Order
from serba.orders.rules import OFFER_TIMEOUT
from serba.orders.values import OfferStatus
from serba.pricing.fares import round_to_km


def serialize_offer(offer: Offer, order: Order, now: datetime) -> OfferResponse:
    return OfferResponse(
        id=offer.id,
        order_id=order.id,
        kind=order.kind,
        vehicle=order.vehicle,
        payment_method=order.payment_method,
        fare=order.fare,
        earning=order.earning,
        cash_to_collect=order.cash_to_collect,
        cash_to_advance=order.cash_to_advance,
        pickup=order.pickup,
        dropoff=order.dropoff,
        pickup_distance_km=round_to_km(offer.pickup_distance_meters),
        pickup_duration_seconds=offer.pickup_duration_seconds,
        pickup_polyline=offer.pickup_polyline,
        distance_km=order.distance_km,
        duration_seconds=order.duration_seconds,
        polyline=order.polyline,
        parcel_size=order.courier.size if order.courier else None,
        weight_kg=order.courier.weight_kg if order.courier else None,
        item_count=sum(item.qty for item in order.items),
        expires_in_seconds=get_remaining_seconds(offer.expires_at, now),
        timeout_seconds=OFFER_TIMEOUT.seconds,
    )


def publish_offer(uow: UnitOfWork, offer: Offer, order: Order) -> None:
    uow.publish_event(offer.driver_id, OfferEvent(data=serialize_offer(offer, order, uow.now)))


async def find_current_offer(uow: UnitOfWork, driver_id: UUID) -> OfferResponse | None:
    now = uow.now
    statement = (
        select(Offer, Order).join(Order).where(Offer.driver_id == driver_id, IS_OPEN_OFFER, Offer.expires_at > now)
    )
    row = (await uow.session.execute(statement)).first()
    return serialize_offer(row.Offer, row.Order, now) if row else None


async def lock_open_offer(uow: UnitOfWork, condition: ColumnElement[bool]) -> Offer | None:
    """`condition` selects by id, order or driver; each has at most one open offer."""
    return await uow.session.scalar(with_row_lock(select(Offer).where(condition, IS_OPEN_OFFER)))


def close_offer(uow: UnitOfWork, offer: Offer, status: OfferStatus) -> None:
    offer.status = status
    uow.publish_event(offer.driver_id, OfferClosedEvent(data=ClosedOffer.model_validate(offer)))

"""Prices a ride, a parcel or a food delivery."""

from uuid import UUID, uuid4

from serba.geo.distance import calculate_distance_meters
from serba.geo.errors import NoRouteError, PointTooFarFromRoadError
from serba.geo.routing import Route, get_router
from serba.geo.schemas import Coordinates, Location, Vehicle
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders import rules
from serba.orders.errors import RouteTooLongError, StopsTooCloseError
from serba.orders.quote_schemas import (
    CourierQuoteRequest,
    FoodQuote,
    FoodQuoteRequest,
    QuoteOption,
    RideQuote,
    RideQuoteRequest,
)
from serba.orders.quote_store import Parcel, Quote, save_quotes
from serba.pricing.fares import CAR_TARIFF, FOOD_DELIVERY_TARIFF, MOTORCYCLE_TARIFF, calculate_fare, round_to_km
from serba.pricing.schemas import OrderKind
from serba.promos.errors import PromoError
from serba.promos.rules import evaluate_usage
from serba.promos.service import find_promo_usage
from serba.restaurants.cart import price_cart
from serba.users.models import User

VEHICLE_TARIFFS = {Vehicle.MOTORCYCLE: MOTORCYCLE_TARIFF, Vehicle.CAR: CAR_TARIFF}


def require_separate_stops(pickup: Coordinates, dropoff: Coordinates) -> None:
    if calculate_distance_meters(pickup, dropoff) <= rules.MIN_STOP_SEPARATION_METERS:
        raise StopsTooCloseError(min_distance_meters=rules.MIN_STOP_SEPARATION_METERS)


def build_quote(
    uow: UnitOfWork,
    *,
    user_id: UUID,
    kind: OrderKind,
    vehicle: Vehicle,
    pickup: Location,
    dropoff: Location,
    parcel: Parcel | None = None,
    route: Route | None = None,
) -> Quote:
    """Return an undiscounted quote for `route`, which defaults to the fastest one between the stops."""
    require_separate_stops(pickup, dropoff)
    route = route or get_router(uow.settings).calculate_route([pickup, dropoff], vehicle)
    if (distance_km := round_to_km(route.distance_meters)) > rules.MAX_ROUTE_KM:
        raise RouteTooLongError(distance_km=distance_km, max_distance_km=rules.MAX_ROUTE_KM)
    tariff = FOOD_DELIVERY_TARIFF if kind == OrderKind.FOOD else VEHICLE_TARIFFS[vehicle]
    return Quote(
        user_id=user_id,
        created_at=uow.now,
        kind=kind,
        vehicle=vehicle,
        pickup=pickup,
        dropoff=dropoff,
        route=route,
        fare=calculate_fare(tariff, route.distance_meters, parcel.size if parcel else None),
        parcel=parcel,
    )


def serialize_quote(quote: Quote, promo_error: PromoError | None = None) -> QuoteOption:
    return QuoteOption(
        quote_id=quote.id,
        vehicle=quote.vehicle,
        distance_km=round_to_km(quote.route.distance_meters),
        duration_seconds=quote.route.duration_seconds,
        polyline=quote.route.polyline,
        has_toll=quote.route.has_toll,
        fare=quote.fare,
        discount=quote.discount,
        total=quote.undiscounted_total - quote.discount,
        promo_code=quote.promo_code,
        promo_error_code=promo_error.code if promo_error else None,
        promo_error_details=promo_error.serialize_details() if promo_error else None,
        expires_in_seconds=rules.QUOTE_LIFETIME.seconds,
    )


async def issue_quotes(uow: UnitOfWork, user: User, quotes: list[Quote], promo_code: str | None) -> list[QuoteOption]:
    """Apply the promo to each quote and store them."""
    usage = await find_promo_usage(uow, user=user, code=promo_code) if promo_code else None
    options, fallback_quotes = [], []
    for quote in quotes:
        promo_error = None
        if promo_code:
            evaluation = evaluate_usage(
                usage, code=promo_code, service=quote.kind, total=quote.undiscounted_total, today=uow.today
            )
            quote.promo_code, quote.discount, promo_error = promo_code, evaluation.discount, evaluation.error
        option = serialize_quote(quote, promo_error)
        if promo_error:
            option.quote_id_without_promo = uuid4()
            fallback_quotes.append(quote.model_copy(update={"id": option.quote_id_without_promo, "promo_code": None}))
        options.append(option)
    await save_quotes(uow.resources, [*quotes, *fallback_quotes])
    return options


async def create_ride_quote(uow: UnitOfWork, user: User, request: RideQuoteRequest) -> RideQuote:
    quotes, route_errors = [], []
    for vehicle in Vehicle:
        try:
            quote = build_quote(
                uow,
                user_id=user.id,
                kind=OrderKind.RIDE,
                vehicle=vehicle,
                pickup=request.pickup,
                dropoff=request.dropoff,
            )
            quotes.append(quote)
        except (NoRouteError, PointTooFarFromRoadError, RouteTooLongError) as error:
            route_errors.append(error)
    if not quotes:
        raise route_errors[0]
    return RideQuote(options=await issue_quotes(uow, user, quotes, request.promo_code))


async def create_courier_quote(uow: UnitOfWork, user: User, request: CourierQuoteRequest) -> QuoteOption:
    quote = build_quote(
        uow,
        user_id=user.id,
        kind=OrderKind.COURIER,
        vehicle=Vehicle.MOTORCYCLE,
        pickup=request.pickup,
        dropoff=request.dropoff,
        parcel=Parcel(size=request.size, weight_kg=request.weight_kg),
    )
    [option] = await issue_quotes(uow, user, [quote], request.promo_code)
    return option


async def create_food_quote(uow: UnitOfWork, user: User, request: FoodQuoteRequest) -> FoodQuote:
    cart = await price_cart(uow, restaurant_id=request.restaurant_id, items=request.items, dropoff=request.dropoff)
    restaurant = cart.restaurant
    quote = build_quote(
        uow,
        user_id=user.id,
        kind=OrderKind.FOOD,
        vehicle=Vehicle.MOTORCYCLE,
        pickup=restaurant.location,
        dropoff=request.dropoff,
    )
    quote.restaurant_id, quote.items = restaurant.id, cart.lines
    [option] = await issue_quotes(uow, user, [quote], request.promo_code)
    return FoodQuote(
        **dict(option),
        subtotal=quote.subtotal,
        items=quote.items,
        max_cash_subtotal=rules.MAX_CASH_SUBTOTAL,
        is_cash_allowed=quote.subtotal <= rules.MAX_CASH_SUBTOTAL,
    )

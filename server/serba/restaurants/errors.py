from serba.infrastructure.errors import ConflictError


class RestaurantClosedError(ConflictError):
    code = "restaurant_closed"
    message_template = "restaurant_id={restaurant_id} is closed"


class RestaurantTooFarError(ConflictError):
    code = "restaurant_too_far"
    message_template = "dropoff is more than max_distance_km={max_distance_km} from the restaurant"


class DishUnavailableError(ConflictError):
    code = "dish_unavailable"
    message_template = "menu_item_ids={menu_item_ids} are sold out or not on the menu"


class DishPriceChangedError(ConflictError):
    code = "dish_price_changed"
    message_template = "The prices of menu_item_ids={menu_item_ids} differ from the quote"

from serba.infrastructure.errors import ConflictError, ServiceUnavailableError


class PointTooFarFromRoadError(ConflictError):
    code = "point_too_far_from_road"
    message_template = "point_index={point_index} is more than max_distance_meters={max_distance_meters} from a road"


class NoRouteError(ConflictError):
    code = "no_route"
    message_template = "No route connects the points for vehicle={vehicle}"


class MapUnavailableError(ServiceUnavailableError):
    """The map directory has no active build."""

    def __init__(self) -> None:
        super().__init__(dependency="map")


class MapImportError(Exception):
    """An extract cannot be imported."""

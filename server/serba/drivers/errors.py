from serba.infrastructure.errors import ConflictError, ForbiddenError, InvalidInputError


class InvalidPlateError(InvalidInputError):
    code = "invalid_plate"
    message_template = "plate must have 1-2 letters, 1-4 digits and 0-3 letters"


class VehicleAlreadyRegisteredError(ConflictError):
    code = "vehicle_already_registered"
    message_template = "vehicle={vehicle} is already registered with approval={approval}"


class VehicleInUseError(ConflictError):
    code = "vehicle_in_use"
    message_template = "The driver is online with vehicle={vehicle}"


class DriverNotApprovedError(ForbiddenError):
    code = "driver_not_approved"
    message_template = "The user has no approved registration for this vehicle"


class DriverSuspendedError(ForbiddenError):
    code = "driver_suspended"
    message_template = "An operator has suspended the driver"


class DriverOfflineError(ConflictError):
    code = "driver_offline"
    message_template = "Only an online driver may send a location"


class LocationRequiredError(ConflictError):
    code = "location_required"
    message_template = "lat and lng are required when online=true"


class NoServiceSelectedError(ConflictError):
    code = "no_service_selected"
    message_template = "services contains none that vehicle={vehicle} can perform"

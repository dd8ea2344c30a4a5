from serba.infrastructure.errors import ConflictError


class OwnEmergencyContactError(ConflictError):
    code = "own_emergency_contact"
    message_template = "phone is the user's own number"


class AlertNotAllowedError(ConflictError):
    code = "alert_not_allowed"
    message_template = "An alert needs an active ride or parcel; kind={kind}, status={status}"

from serba.infrastructure.errors import ConflictError


class RecipientNotFoundError(ConflictError):
    code = "recipient_not_found"
    message_template = "The recipient has no account that can receive transfers"


class SelfTransferError(ConflictError):
    code = "self_transfer"
    message_template = "The recipient is the sender"


class RecipientCapExceededError(ConflictError):
    """It has no details, because they would disclose the recipient's balance."""

    code = "recipient_cap_exceeded"
    message_template = "The transfer would raise the recipient's balance above the cap"

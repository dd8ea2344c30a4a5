from serba.infrastructure.errors import ConflictError


class DeletionBlockedError(ConflictError):
    code = "deletion_blocked"
    message_template = "blocker_types={blocker_types} prevent the deletion"


class ForfeitNotConfirmedError(ConflictError):
    code = "forfeit_not_confirmed"
    message_template = "forfeitAmount must equal balance={balance}"


class PartialPayoutError(ConflictError):
    code = "partial_payout"
    message_template = "amount={amount} differs from balance={balance}"

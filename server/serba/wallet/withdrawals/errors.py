from serba.infrastructure.errors import ConflictError


class BankAccountNotFoundError(ConflictError):
    code = "bank_account_not_found"
    message_template = "bank={bank} has no account with this number"


class HolderNameMismatchError(ConflictError):
    code = "holder_name_mismatch"
    message_template = "holderName differs from the name that the bank reports"


class PayoutAmountMismatchError(ConflictError):
    code = "payout_amount_mismatch"
    message_template = "The gateway reports paid_amount={paid_amount} for a withdrawal of amount={amount}"

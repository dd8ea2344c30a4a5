from serba.infrastructure.errors import ConflictError


class InsufficientBalanceError(ConflictError):
    code = "insufficient_balance"
    message_template = "balance={balance} is missing_amount={missing_amount} below the required amount"


class WalletFrozenError(ConflictError):
    code = "wallet_frozen"
    message_template = "The wallet is frozen after wrong PINs for remaining_seconds={remaining_seconds}"


class WalletSuspendedError(ConflictError):
    code = "wallet_suspended"
    message_template = "An operator has frozen the wallet"


class BalanceCapExceededError(ConflictError):
    code = "balance_cap_exceeded"
    message_template = "The amount exceeds available_amount={available_amount} under balance_cap={balance_cap}"


class TopupBelowMinimumError(ConflictError):
    code = "topup_below_minimum"
    message_template = "amount={amount} is below min_amount={min_amount}"


class TopupAmountMismatchError(ConflictError):
    code = "topup_amount_mismatch"
    message_template = "The gateway reports paid_amount={paid_amount} for a top-up of amount={amount}"


class PinNotSetError(ConflictError):
    code = "pin_not_set"
    message_template = "The user has no PIN"


class CurrentPinRequiredError(ConflictError):
    code = "current_pin_required"
    message_template = "currentPin is required to change an existing PIN"


class WrongPinError(ConflictError):
    code = "wrong_pin"
    message_template = "The PIN does not match; attempts_left={attempts_left}"


class WeakPinError(ConflictError):
    code = "weak_pin"
    message_template = "The PIN consists of equal or consecutive digits"


class BiometricCredentialInvalidError(ConflictError):
    code = "biometric_credential_invalid"
    message_template = "biometricCredential is unknown or revoked"


class PayoutsBlockedError(ConflictError):
    code = "payouts_blocked"
    message_template = "Payouts are blocked after a PIN reset for remaining_seconds={remaining_seconds}"


class DeletionPendingError(ConflictError):
    code = "deletion_pending"
    message_template = "The user has requested account deletion"


class AmountBelowMinimumError(ConflictError):
    code = "amount_below_minimum"
    message_template = "amount={amount} is below min_amount={min_amount}"


class AmountAboveMaximumError(ConflictError):
    code = "amount_above_maximum"
    message_template = "amount={amount} is above max_amount={max_amount}"


class DailyLimitExceededError(ConflictError):
    code = "daily_limit_exceeded"
    message_template = "The amount exceeds remaining_amount={remaining_amount} of daily_limit={daily_limit}"

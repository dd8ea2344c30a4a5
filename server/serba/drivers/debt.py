from serba.drivers.schemas import DebtLevel

DEBT_WARNING_AMOUNT = 30_000
# From this debt on, a driver gets only wallet-paid offers.
DEBT_LIMIT = 50_000


def get_debt_level(commission_debt: int) -> DebtLevel:
    if commission_debt >= DEBT_LIMIT:
        return DebtLevel.RESTRICTED
    if commission_debt >= DEBT_WARNING_AMOUNT:
        return DebtLevel.WARNING
    return DebtLevel.OWING if commission_debt else DebtLevel.NONE

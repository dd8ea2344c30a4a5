from fastapi import APIRouter

from serba.auth.dependencies import CurrentUser
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.spending.schemas import Month, SpendingSummary
from serba.spending.service import summarize_spending

router = APIRouter(tags=["wallet"])


@router.get("/wallet/spending")
async def get_spending_summary(user: CurrentUser, uow: UnitOfWorkDep, month: Month | None = None) -> SpendingSummary:
    """`month` is YYYY-MM, and defaults to the current month."""
    return await summarize_spending(uow, user, month)

"""The actions that restaurants and QR merchants share, as the parties that Serba owes money."""

from datetime import date
from typing import Annotated, Self

from pydantic import Field, model_validator
from starlette.responses import Response

from serba.backoffice.actions import Action
from serba.backoffice.downloads import create_workbook_response
from serba.backoffice.formatting import format_money, format_short_id
from serba.backoffice.forms import FormError
from serba.backoffice.statements import create_statement
from serba.infrastructure.schemas import Amount, Name, RequestModel
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.payouts import PayoutTooLargeError, RepeatedPayoutError, record_payout
from serba.restaurants.models import Restaurant
from serba.wallet.qr.models import QrMerchant

MAX_STATEMENT_DAYS = 366

type Payee = Restaurant | QrMerchant
StatementDay = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2200, 1, 1))]


class PayoutForm(RequestModel):
    amount: Amount = Field(title="Amount (Rp)")
    bank_reference: Name = Field(description="From the bank's transfer receipt. It appears on the statement.")


class StatementForm(RequestModel):
    first_day: StatementDay
    last_day: StatementDay

    @model_validator(mode="after")
    def check_period(self) -> Self:
        if not 0 <= (self.last_day - self.first_day).days < MAX_STATEMENT_DAYS:
            raise ValueError("The last day must be on or after the first day, and at most a year later.")
        return self


def get_account_type(payee: Payee) -> AccountType:
    return AccountType.RESTAURANT if isinstance(payee, Restaurant) else AccountType.MERCHANT


async def submit_payout(uow: UnitOfWork, payee: Payee, form: PayoutForm) -> None:
    try:
        await record_payout(uow, get_account_type(payee), payee.id, **dict(form))
    except PayoutTooLargeError as error:
        raise FormError(amount=f"Only {format_money(error.balance)} is owed") from error
    except RepeatedPayoutError as error:
        raise FormError(bank_reference="This transfer is already recorded") from error


async def export_statement(uow: UnitOfWork, payee: Payee, form: StatementForm) -> Response:
    content = await create_statement(uow, get_account_type(payee), payee.id, name=payee.name, **dict(form))
    return create_workbook_response(f"statement-{format_short_id(payee.id)}-{form.first_day}-{form.last_day}", content)


PAYEE_ACTIONS = (
    Action(
        "export-statement",
        "Export statement",
        export_statement,
        description="An XLSX file with every amount owed and paid in the period, and the running balance.",
        form_model=StatementForm,
        is_download=True,
    ),
    Action(
        "record-payout",
        "Record payout",
        submit_payout,
        "The payout is recorded.",
        description="Make the bank transfer first: this only records it, and it cannot be undone.",
        form_model=PayoutForm,
    ),
)

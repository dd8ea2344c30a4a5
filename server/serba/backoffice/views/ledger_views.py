"""Read-only views of money: the users' history and the ledger."""

from sqlalchemy import ColumnElement

from serba.backoffice.columns import Column, create_user_column
from serba.backoffice.formatting import format_short_id
from serba.backoffice.record_view import MenuSection, RecordView, Tab
from serba.backoffice.search import match_short_id, match_user
from serba.backoffice.urls import get_details_url
from serba.ledger.models import AccountType, LedgerEntry
from serba.wallet.models import TransactionSource, TransactionStatus, WalletTransaction

SOURCE_SLUGS = {
    **dict.fromkeys((TransactionSource.RIDE, TransactionSource.FOOD, TransactionSource.COURIER), "orders"),
    TransactionSource.BILL: "bills",
    TransactionSource.QR_PAYMENT: "qr-payments",
    TransactionSource.WITHDRAWAL: "withdrawals",
}
OWNER_SLUGS = {AccountType.RESTAURANT: "restaurants", AccountType.MERCHANT: "merchants"}


def get_source_url(transaction: WalletTransaction) -> str | None:
    view_slug = SOURCE_SLUGS.get(transaction.source)
    return get_details_url(view_slug, transaction.ref_id) if view_slug else None


def get_owner_url(entry: LedgerEntry) -> str | None:
    return get_details_url(OWNER_SLUGS.get(entry.account_type, "users"), entry.owner_id) if entry.owner_id else None


class TransactionView(RecordView, model=WalletTransaction):
    slug = "transactions"
    name = "Transaction"
    icon = "arrows-exchange"
    menu_section = MenuSection.FINANCE
    search_hint = "Reference, name or phone"
    empty_message = "No transactions here."
    tabs = (Tab("all", "All"), Tab("pending", "Pending", WalletTransaction.status == TransactionStatus.PENDING))
    list_columns = (
        Column("Time", WalletTransaction.created_at),
        create_user_column("User", WalletTransaction.user_id),
        Column("Type", WalletTransaction.type),
        Column("For", WalletTransaction.source, get_url=get_source_url),
        Column("Status", WalletTransaction.status),
        Column("Amount", lambda row: row.amount if row.is_credit else -row.amount, "money"),
    )
    details_columns = (
        Column("Reference", lambda transaction: format_short_id(transaction.ref_id), "code", get_source_url),
        Column("Description", WalletTransaction.title),
        create_user_column("Other party", WalletTransaction.counterparty_id),
        Column("Note", WalletTransaction.note),
    )

    def get_search_condition(self, term: str) -> ColumnElement[bool]:
        return match_short_id(WalletTransaction.ref_id, term) | match_user(WalletTransaction.user_id, term)


class LedgerView(RecordView, model=LedgerEntry):
    slug = "ledger"
    name = "Ledger entry"
    name_plural = "Ledger"
    icon = "book-2"
    menu_section = MenuSection.FINANCE
    can_view_details = False
    search_hint = "Posting reference"
    column_searchable_list = (LedgerEntry.reference,)
    empty_message = "No money has moved yet."
    list_columns = (
        Column("Time", lambda entry: entry.created_at),
        Column("Posting", lambda entry: entry.reference, "code"),
        Column("Account", lambda entry: entry.account_type),
        Column("Owner", lambda entry: entry.owner_id and format_short_id(entry.owner_id), "code", get_owner_url),
        Column("Amount", lambda entry: entry.amount, "money"),
    )


VIEWS = [TransactionView, LedgerView]

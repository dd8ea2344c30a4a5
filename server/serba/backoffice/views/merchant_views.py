import segno
from sqladmin import expose
from starlette.requests import Request
from starlette.responses import Response

from serba.backoffice.actions import Action
from serba.backoffice.columns import Column, create_reference_column, create_user_column
from serba.backoffice.forms import require_unique_key
from serba.backoffice.payees import PAYEE_ACTIONS
from serba.backoffice.record_view import MenuSection, RecordView, RelatedList, Tab
from serba.backoffice.rendering import render_page
from serba.backoffice.urls import BASE_PATH
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.service import select_balance
from serba.wallet.qr.merchants import build_merchant_payload, upsert_merchant
from serba.wallet.qr.models import QrMerchant, QrPayment
from serba.wallet.qr.schemas import MerchantInput

OWED_AMOUNT = select_balance(AccountType.MERCHANT, QrMerchant.id).scalar_subquery()


async def add_merchant(uow: UnitOfWork, record: None, form: MerchantInput) -> QrMerchant:
    await require_unique_key(uow, "nmid", QrMerchant.nmid == form.nmid)
    return await upsert_merchant(uow, form)


def get_sign_url(merchant: QrMerchant) -> str:
    return f"{BASE_PATH}/merchants/sign/{merchant.id}"


class QrPaymentView(RecordView, model=QrPayment):
    slug = "qr-payments"
    name = "QR payment"
    icon = "qrcode"
    empty_message = "No payments yet."
    list_columns = (
        Column("Time", QrPayment.created_at),
        create_user_column("Customer", QrPayment.user_id),
        Column("Amount", QrPayment.amount, "money"),
        Column("Tip", QrPayment.tip, "money"),
        Column("Fee", QrPayment.fee, "money"),
    )
    details_columns = (
        create_reference_column("Merchant", "merchants", QrPayment.merchant_id),
        Column("Bill number", QrPayment.bill_number),
    )


class MerchantView(RecordView, model=QrMerchant):
    slug = "merchants"
    name = "QR merchant"
    icon = "qrcode"
    menu_section = MenuSection.CATALOGUE
    search_hint = "Name or NMID"
    column_searchable_list = (QrMerchant.name, QrMerchant.nmid)
    empty_message = "No merchants here."
    ordering = (QrMerchant.name,)
    tabs = (Tab("all", "All"), Tab("owed", "Owed money", OWED_AMOUNT > 0))
    list_columns = (
        Column("Name", QrMerchant.name),
        Column("NMID", QrMerchant.nmid, "code"),
        Column("City", QrMerchant.city),
        Column("Accepts Serba", QrMerchant.is_active),
        Column("Owed", OWED_AMOUNT, "money"),
    )
    details_columns = (
        Column("QR code", lambda merchant: "Open the printable sign", "external_link", get_sign_url),
        Column("QRIS payload", build_merchant_payload, "code"),
    )
    related_lists = (RelatedList("Payments", QrPaymentView, QrPayment.merchant_id),)
    list_actions = (
        Action(
            "create",
            "Add merchant",
            add_merchant,
            "The merchant is added.",
            description="The NMID is printed on the merchant's QRIS code, in capital letters and digits.",
            form_model=MerchantInput,
        ),
    )
    record_actions = (
        Action(
            "edit",
            "Edit",
            lambda uow, merchant, form: upsert_merchant(uow, form),
            form_model=MerchantInput,
            is_prefilled=True,
            locked_fields=("nmid",),
        ),
        *PAYEE_ACTIONS,
    )

    @expose("/sign/{pk}")
    async def render_sign(self, request: Request) -> Response:
        merchant = await self.load_record(request)
        code = segno.make_qr(build_merchant_payload(merchant), error="M", encoding="utf-8")
        image_url = code.svg_data_uri(scale=10, light="white")
        return await render_page(request, "merchant_sign.html", merchant=merchant, image_url=image_url)


VIEWS = [MerchantView, QrPaymentView]

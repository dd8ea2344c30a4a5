import secrets

from fastapi import APIRouter

from dev.seeds.merchant_seed import MERCHANTS
from serba.wallet.qr.emv import encode_fields
from serba.wallet.qr.merchants import build_merchant_payload
from serba.wallet.qr.models import QrMerchant
from serba.wallet.qr.qris import InitiationMethod, Subtag, Tag, TipMode

router = APIRouter()


def create_bill_fields(amount: int) -> dict[str, str]:
    return {
        Tag.INITIATION_METHOD: InitiationMethod.DYNAMIC,
        Tag.AMOUNT: str(amount),
        Tag.ADDITIONAL_DATA: encode_fields({Subtag.BILL_NUMBER: f"INV{secrets.randbelow(10**8):08}"}),
    }


@router.get("/qr-codes")
async def list_sample_codes() -> dict[str, list[dict[str, str]]]:
    """Codes of the seeded merchants. The dynamic ones are new in each response."""
    stall, cafe, pharmacy, restaurant = (QrMerchant(**dict(merchant)) for merchant in MERCHANTS)
    unknown_merchant = QrMerchant(nmid="ID1027000000099", name="Toko Sumber Rejeki", city="Bekasi")
    percent_fee_fields: dict[str, str] = {Tag.TIP_MODE: TipMode.PERCENT, Tag.PERCENT_FEE: "0.7"}
    payloads_by_label = {
        "static": build_merchant_payload(stall),
        "dynamic": build_merchant_payload(cafe, create_bill_fields(39_000)),
        "fee": build_merchant_payload(pharmacy, create_bill_fields(50_000) | percent_fee_fields),
        "tip": build_merchant_payload(restaurant, create_bill_fields(30_000) | {Tag.TIP_MODE: TipMode.PROMPT}),
        "unknown": build_merchant_payload(unknown_merchant),
        "foreign": build_merchant_payload(stall, {Tag.CURRENCY: "702"}),
        "damaged": build_merchant_payload(stall)[:-9],
    }
    return {"items": [{"label": label, "payload": payload} for label, payload in payloads_by_label.items()]}

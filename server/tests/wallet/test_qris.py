from contextlib import suppress
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from serba.wallet.qr.emv import calculate_crc, decode_fields, decode_payload, encode_fields, encode_payload
from serba.wallet.qr.errors import QrDamagedError, QrNotRecognizedError
from serba.wallet.qr.qris import QrisCode, Tag, parse_qris
from tests.fixtures.payments import QRIS_SAMPLES

parametrize_samples = pytest.mark.parametrize("sample", QRIS_SAMPLES.values(), ids=QRIS_SAMPLES.keys())
STATIC_PAYLOAD = QRIS_SAMPLES["static"]["payload"]
STATIC_FIELDS = {tag: value for tag, value in decode_payload(STATIC_PAYLOAD).items() if tag not in ("00", "63")}


def parse_with_fields(fields):
    return parse_qris(encode_payload(STATIC_FIELDS | fields))


def to_decimal(value):
    return value and Decimal(value)


def test_crc_matches_check_value():
    assert calculate_crc("123456789") == "29B1"


@parametrize_samples
def test_sample_decodes_to_its_tags(sample):
    fields = decode_payload(sample["payload"])

    tags = {tag: decode_fields(value) if tag in ("26", "51", "62") else value for tag, value in fields.items()}

    assert tags == sample["tags"]


@parametrize_samples
def test_sample_parses_to_expected_values(sample):
    expected = sample["expected"]

    assert parse_qris(sample["payload"]) == QrisCode(
        is_dynamic=expected["initiation_method"] == "dynamic",
        is_transfer=False,
        merchant_name=expected["merchant_name"],
        merchant_city=expected["merchant_city"],
        currency=expected["currency"],
        nmid=expected["nmid"],
        serba_account_id=None,
        bill_number=sample["tags"]["62"].get("01"),
        amount=to_decimal(expected["amount"]),
        is_tip_requested=expected["tip_mode"] == "prompt",
        fixed_fee=to_decimal(expected["fixed_fee"]),
        percent_fee=to_decimal(expected["percent_fee"]),
    )


@pytest.mark.parametrize("amount", ["50000", "50000.", "50000.00"])
def test_decimal_forms_of_amount_are_equal(amount):
    assert parse_with_fields({"54": amount}).amount == 50_000


@pytest.mark.parametrize("amount", ["0", "-5", "1e5", "NaN", "50.000.000", "50,000", "\u0665\u0660", " "])
def test_invalid_amount_is_damaged(amount):
    with pytest.raises(QrDamagedError):
        parse_with_fields({"54": amount})


def test_percentage_fee_is_rounded_up():
    assert parse_with_fields({"55": "03", "57": "0.7"}).calculate_fee(10_001) == 71


def test_lengths_count_characters():
    assert parse_with_fields({"59": "Kafé 最佳"}).merchant_name == "Kafé 最佳"


def test_name_above_recommended_length_is_accepted():
    assert parse_with_fields({"59": "WARUNG MAKAN IBU SRI REJEKI "}).merchant_name == "WARUNG MAKAN IBU SRI REJEKI"


@pytest.mark.parametrize("payload", [STATIC_PAYLOAD[:-1], STATIC_PAYLOAD.replace("SATU", "SATE")])
def test_altered_payload_is_damaged(payload):
    with pytest.raises(QrDamagedError):
        parse_qris(payload)


def test_repeated_tag_is_damaged():
    with pytest.raises(QrDamagedError):
        decode_fields("5401154012")


def test_link_is_not_recognized():
    with pytest.raises(QrNotRecognizedError):
        parse_qris("https://example.com/menu")


short_texts = st.text(max_size=20) | st.text("0123456789.", max_size=14)
templates = st.dictionaries(st.sampled_from(["00", "01", "02", "08"]), short_texts).map(encode_fields)
payloads_with_valid_crc = st.dictionaries(st.sampled_from(list(Tag)), short_texts | templates, max_size=4).map(
    lambda fields: encode_payload(STATIC_FIELDS | fields)
)
truncated_payloads = st.integers(0, len(STATIC_PAYLOAD)).map(lambda length: STATIC_PAYLOAD[:length])
arbitrary_payloads = st.text(st.characters(exclude_categories=())).map(lambda text: f"000201{text}")


@settings(max_examples=1000)
@given(payloads_with_valid_crc | truncated_payloads | arbitrary_payloads)
def test_parser_returns_code_or_raises_own_error(payload):
    with suppress(QrDamagedError, QrNotRecognizedError):
        assert parse_qris(payload).calculate_fee(10_000) >= 0

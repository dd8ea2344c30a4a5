"""The EMVCo merchant-presented encoding: fields of a 2-digit tag, a 2-digit length and a value, then a CRC."""

import re
from binascii import crc_hqx

from serba.wallet.qr.errors import QrDamagedError, QrNotRecognizedError

PAYLOAD_PREFIX = "000201"
CRC_HEADER = "6304"
CRC_LENGTH = 4
FIELD_HEADER = re.compile(r"([0-9]{2})([0-9]{2})")


def calculate_crc(text: str) -> str:
    """CRC-16/CCITT-FALSE over the UTF-8 bytes."""
    return f"{crc_hqx(text.encode(), 0xFFFF):04X}"


def decode_fields(text: str) -> dict[str, str]:
    """Decode one level. Lengths count characters, not bytes."""
    fields: dict[str, str] = {}
    index = 0
    while index < len(text):
        header = FIELD_HEADER.match(text, index)
        if header is None:
            raise QrDamagedError(reason=f"no tag and length at index={index}")
        tag = header[1]
        index = header.end() + int(header[2])
        if tag in fields or index > len(text):
            raise QrDamagedError(reason=f"tag={tag} is repeated or truncated")
        fields[tag] = text[header.end() : index]
    return fields


def decode_payload(payload: str) -> dict[str, str]:
    if not payload.startswith(PAYLOAD_PREFIX):
        raise QrNotRecognizedError()
    if re.search(r"[\x00\ud800-\udfff]", payload):
        raise QrDamagedError(reason="it contains a NUL or a lone surrogate")
    content, crc = payload[:-CRC_LENGTH], payload[-CRC_LENGTH:]
    if not content.endswith(CRC_HEADER) or crc.upper() != calculate_crc(content):
        raise QrDamagedError(reason="the CRC does not match")
    return decode_fields(payload)


def encode_fields(fields: dict[str, str]) -> str:
    return "".join(f"{tag}{len(value):02}{value}" for tag, value in fields.items())


def encode_payload(fields: dict[str, str]) -> str:
    """Add the format version before `fields` and the CRC after them."""
    content = PAYLOAD_PREFIX + encode_fields(fields) + CRC_HEADER
    return content + calculate_crc(content)

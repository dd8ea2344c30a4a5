"""Search conditions that several views share."""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, false, or_, select
from sqlalchemy.orm import InstrumentedAttribute, aliased

from serba.backoffice.formatting import SHORT_ID_LENGTH
from serba.users.errors import InvalidPhoneNumberError
from serba.users.models import User
from serba.users.phone_numbers import normalize_phone_number

UUID_HEX_LENGTH = 32


def match_user(user_id: InstrumentedAttribute[Any], term: str) -> ColumnElement[bool]:
    """Match a phone number in any notation, or else a part of a name or email."""
    user = aliased(User)
    try:
        condition = user.phone == normalize_phone_number(term)
    except InvalidPhoneNumberError:
        condition = or_(user.name.icontains(term, autoescape=True), user.email.icontains(term, autoescape=True))
    return user_id.in_(select(user.id).where(condition))


def match_short_id(record_id: InstrumentedAttribute[Any], term: str) -> ColumnElement[bool]:
    """Match the start of an id as a range, which the primary key's index serves."""
    prefix = term.replace("-", "")
    if not re.fullmatch(rf"[0-9a-fA-F]{{{SHORT_ID_LENGTH},{UUID_HEX_LENGTH}}}", prefix):
        return false()
    return record_id.between(UUID(prefix.ljust(UUID_HEX_LENGTH, "0")), UUID(prefix.ljust(UUID_HEX_LENGTH, "f")))

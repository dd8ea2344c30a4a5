import secrets
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from serba.infrastructure.errors import UnauthorizedError
from serba.infrastructure.hashing import compute_keyed_hash
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.partner.models import PartnerKey
from serba.restaurants.models import Restaurant

KEY_PREFIX = "serba_partner_"
KEY_BYTES = 32
KEY_HINT_LENGTH = 4

RESTAURANT_BY_KEY = (
    select(Restaurant)
    .join(PartnerKey)
    .where(PartnerKey.key_hash == bindparam("key_hash"), PartnerKey.revoked_at.is_(None))
)


async def store_partner_key(uow: UnitOfWork, restaurant_id: UUID, key: str) -> None:
    statement = insert(PartnerKey).values(
        restaurant_id=restaurant_id,
        key_hash=compute_keyed_hash(uow.settings, key),
        key_hint=key[-KEY_HINT_LENGTH:],
        created_at=uow.now,
    )
    await uow.session.execute(statement.on_conflict_do_nothing())


async def create_partner_key(uow: UnitOfWork, restaurant_id: UUID) -> str:
    """Return a new key. Only its hash is stored, so it cannot be shown again."""
    key = KEY_PREFIX + secrets.token_urlsafe(KEY_BYTES)
    await store_partner_key(uow, restaurant_id, key)
    return key


async def revoke_partner_keys(uow: UnitOfWork, restaurant_id: UUID) -> int:
    """Revoke every active key of the restaurant, and return how many there were."""
    statement = update(PartnerKey).where(PartnerKey.restaurant_id == restaurant_id, PartnerKey.revoked_at.is_(None))
    return len((await uow.session.scalars(statement.values(revoked_at=uow.now).returning(PartnerKey.id))).all())


async def authenticate_partner(uow: UnitOfWork, key: str) -> Restaurant:
    restaurant = await uow.session.scalar(RESTAURANT_BY_KEY, {"key_hash": compute_keyed_hash(uow.settings, key)})
    if restaurant is None:
        raise UnauthorizedError()
    return restaurant

"""One-time SMS codes, for sign-in and for a PIN reset."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update

from serba.auth.errors import CodeAttemptsExceededError, CodeExpiredError, WrongCodeError
from serba.auth.models import SmsCode
from serba.auth.schemas import CodeResponse
from serba.infrastructure.clock import get_remaining_seconds
from serba.infrastructure.database import acquire_advisory_lock, with_row_lock
from serba.infrastructure.errors import RateLimitedError
from serba.infrastructure.hashing import compute_keyed_hash, hash_secret, verify_secret
from serba.infrastructure.rate_limits import RateLimit, consume_rate_limit, get_client_network
from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import UnitOfWork, open_unit_of_work
from serba.providers.errors import ProviderError
from serba.providers.sms import SmsMessage
from serba.users.models import Language

CODE_LIFETIME = timedelta(minutes=5)
CODE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_WINDOW = 5
MAX_CODE_ATTEMPTS = 5
RESEND_DELAY_SECONDS = 60
SMS_TEMPLATES = {
    Language.INDONESIAN: "{code} adalah kode Serba kamu. Berlaku 5 menit. Jangan berikan kepada siapa pun.",
    Language.ENGLISH: "{code} is your Serba code. It is valid for 5 minutes. Do not share it with anyone.",
}

CODES_NEWEST_FIRST = (
    select(SmsCode).where(SmsCode.phone_hash == bindparam("phone_hash")).order_by(SmsCode.created_at.desc())
)
RECENT_CODES = CODES_NEWEST_FIRST.where(SmsCode.created_at > bindparam("start"))
LOCK_LATEST_CODE = with_row_lock(CODES_NEWEST_FIRST.limit(1))
UPDATE_UNUSED_CODE = (
    update(SmsCode)
    .where(SmsCode.id == bindparam("code_id"), SmsCode.used_at.is_(None))
    .returning(SmsCode.id)
    .execution_options(dml_strategy="core_only")
)


async def check_code_limit(uow: UnitOfWork, phone_hash: str) -> None:
    await acquire_advisory_lock(uow.session, phone_hash)
    parameters = {"phone_hash": phone_hash, "start": uow.now - CODE_LIMIT_WINDOW}
    recent_codes = (await uow.session.scalars(RECENT_CODES, parameters)).all()
    if len(recent_codes) >= MAX_CODES_PER_WINDOW:
        retry_after_seconds = get_remaining_seconds(recent_codes[-1].created_at + CODE_LIMIT_WINDOW, uow.now)
        raise RateLimitedError(limit_name="codes_per_phone", retry_after_seconds=retry_after_seconds)


async def consume_sender_limits(resources: Resources, client_address: str) -> None:
    """Bound what one client, and all clients together, can spend on SMS by naming many numbers."""
    settings = resources.settings
    address_limit = RateLimit("codes_per_address", settings.codes_per_address_per_hour, CODE_LIMIT_WINDOW)
    await consume_rate_limit(resources, address_limit, compute_keyed_hash(settings, get_client_network(client_address)))
    await consume_rate_limit(resources, RateLimit("codes_in_total", settings.codes_per_hour, CODE_LIMIT_WINDOW), "all")


async def store_code(resources: Resources, *, phone: str, code: str, client_address: str) -> UUID:
    phone_hash = compute_keyed_hash(resources.settings, phone)
    async with open_unit_of_work(resources) as uow:
        await check_code_limit(uow, phone_hash)
        await consume_sender_limits(resources, client_address)
        sms_code = SmsCode(phone_hash=phone_hash, code_hash=await hash_secret(uow.settings, code), created_at=uow.now)
        uow.session.add(sms_code)
    return sms_code.id


async def discard_code(resources: Resources, code_id: UUID) -> None:
    """Exclude an unsent code from the hourly limit. One with attempts is kept, so that attempts remain limited."""
    async with resources.create_session.begin() as session:
        await session.execute(delete(SmsCode).filter_by(id=code_id, failed_attempt_count=0, used_at=None))


async def send_code(resources: Resources, *, phone: str, language: Language, client_address: str) -> CodeResponse:
    """The code is committed first, so that no connection waits for the SMS provider."""
    code = f"{secrets.randbelow(1_000_000):06}"
    code_id = await store_code(resources, phone=phone, code=code, client_address=client_address)
    try:
        await resources.providers.sms.send_sms(SmsMessage(phone=phone, text=SMS_TEMPLATES[language].format(code=code)))
    except ProviderError:
        await discard_code(resources, code_id)
        raise
    return CodeResponse(
        phone=phone, resend_in_seconds=RESEND_DELAY_SECONDS, expires_in_seconds=int(CODE_LIFETIME.total_seconds())
    )


async def check_code(uow: UnitOfWork, *, phone: str, code: str) -> UUID:
    """Evaluate one attempt under a row lock, in its own transaction so that a refusal cannot roll back the count."""
    async with uow.resources.create_attempt_session.begin() as session:
        sms_code = await session.scalar(LOCK_LATEST_CODE, {"phone_hash": compute_keyed_hash(uow.settings, phone)})
        if sms_code is None or sms_code.used_at or uow.now >= sms_code.created_at + CODE_LIFETIME:
            raise CodeExpiredError()
        if sms_code.failed_attempt_count >= MAX_CODE_ATTEMPTS:
            raise CodeAttemptsExceededError(max_attempts=MAX_CODE_ATTEMPTS)
        if await verify_secret(uow.settings, code, sms_code.code_hash):
            return sms_code.id
        sms_code.failed_attempt_count += 1
    raise WrongCodeError(attempts_left=MAX_CODE_ATTEMPTS - sms_code.failed_attempt_count)


async def consume_code(uow: UnitOfWork, *, phone: str, code: str) -> None:
    code_id = await check_code(uow, phone=phone, code=code)
    if await uow.session.scalar(UPDATE_UNUSED_CODE, {"code_id": code_id, "used_at": uow.now}) is None:
        raise CodeExpiredError()

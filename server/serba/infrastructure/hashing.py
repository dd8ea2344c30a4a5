import asyncio
import hmac
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

from serba.infrastructure.settings import Settings

# OWASP's argon2id parameters: 19 MiB, 2 passes, 1 lane.
crypt_context = CryptContext(schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1)
# Argon2 blocks its thread, and the worker count bounds its memory.
executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="argon2")


def compute_keyed_hash(settings: Settings, value: str) -> str:
    """Return a deterministic hash that cannot be reproduced without SECRET_KEY."""
    return hmac.new(settings.secret_key.get_secret_value().encode(), value.encode(), "sha256").hexdigest()


async def hash_secret(settings: Settings, secret: str) -> str:
    """Hash a PIN, code or password. The keyed hash keeps a leaked table of 6-digit secrets from being enumerated."""
    keyed_hash = compute_keyed_hash(settings, secret)
    return await asyncio.get_running_loop().run_in_executor(executor, crypt_context.hash, keyed_hash)


async def verify_secret(settings: Settings, secret: str, secret_hash: str) -> bool:
    keyed_hash = compute_keyed_hash(settings, secret)
    return await asyncio.get_running_loop().run_in_executor(executor, crypt_context.verify, keyed_hash, secret_hash)

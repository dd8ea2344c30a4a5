"""The mail that confirms an erasure. Delivery is at least once."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from serba.deletion.models import DeletionRequest
from serba.infrastructure.database import with_row_lock
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.providers.errors import ProviderError
from serba.users.models import Language, User

logger = logging.getLogger(__name__)

RETRY_PERIOD = timedelta(hours=24)
MAIL_BY_LANGUAGE = {
    Language.INDONESIAN: (
        "Akun Serba kamu sudah dihapus",
        "Sesuai permintaanmu, akun Serba dan data pribadimu sudah kami hapus, termasuk alamat email ini.\n\n"
        "Catatan nominal transaksi tetap kami simpan tanpa nama untuk pembukuan.\n\n"
        "Terima kasih sudah memakai Serba.",
    ),
    Language.ENGLISH: (
        "Your Serba account has been deleted",
        "As you asked, we have deleted your Serba account and personal data, including this email address.\n\n"
        "We keep transaction amounts, without your name, for our accounts.\n\n"
        "Thank you for using Serba.",
    ),
}


async def send_confirmation(uow: UnitOfWork, user_id: UUID) -> None:
    """Clear the address once the mail is sent, or once sending has failed for RETRY_PERIOD."""
    statement = select(DeletionRequest).where(DeletionRequest.user_id == user_id)
    request = await uow.session.scalar(with_row_lock(statement, skip_locked=True))
    if request is None or request.erased_at is None or request.confirmation_email is None:
        return

    subject, text = MAIL_BY_LANGUAGE[(await uow.session.get_one(User, user_id)).language]
    try:
        await uow.providers.mail.send_mail(recipient=request.confirmation_email, subject=subject, text=text)
    except ProviderError as error:
        logger.warning("Sending the erasure confirmation of user_id=%s failed: %s", user_id, error)
        if uow.now < request.erased_at + RETRY_PERIOD:
            return
    request.confirmation_email = None

"""The state machine's account deletions, on the real services."""

from serba.deletion import service


async def request_deletion(uow, user_id, forfeit_amount):
    await service.request_deletion(uow, user_id, confirmed_forfeit_amount=forfeit_amount)


async def record_final_payout(uow, user_id, amount):
    await service.record_final_payout(uow, user_id, amount=amount)


async def erase_account(uow, user_id):
    await service.end_grace_period(uow, user_id)
    await uow.session.flush()
    await service.erase_account(uow, user_id)

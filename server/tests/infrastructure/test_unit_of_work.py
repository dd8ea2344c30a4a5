from unittest.mock import AsyncMock

from starlette.background import BackgroundTasks

from serba.infrastructure.unit_of_work import open_unit_of_work


async def test_request_runs_commit_callback_before_background_tasks(resources):
    callback = AsyncMock()

    async with open_unit_of_work(resources, background_tasks=BackgroundTasks()) as uow:
        uow.run_after_commit(callback)

    assert callback.await_count == 1


async def test_request_leaves_response_callback_to_background_tasks(resources):
    callback, background_tasks = AsyncMock(), BackgroundTasks()

    async with open_unit_of_work(resources, background_tasks=background_tasks) as uow:
        uow.run_after_response(callback)
    early_call_count = callback.await_count
    await background_tasks()

    assert (early_call_count, callback.await_count) == (0, 1)


async def test_failed_response_callback_does_not_stop_the_next(open_uow):
    callback = AsyncMock()

    async with open_uow() as uow:
        uow.run_after_response(AsyncMock(side_effect=ConnectionError))
        uow.run_after_response(callback)

    assert callback.await_count == 1

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import BackgroundTasks, Depends
from starlette.requests import HTTPConnection

from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import UnitOfWork, open_unit_of_work

READ_METHODS = ("GET", "HEAD")


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def provide_unit_of_work(
    connection: HTTPConnection, background_tasks: BackgroundTasks
) -> AsyncIterator[UnitOfWork]:
    """A GET or HEAD route gets no transaction, so it must neither write nor lock."""
    resources: Resources = connection.app.state.resources
    is_read = connection.scope.get("method") in READ_METHODS
    create_session = resources.create_read_session if is_read else resources.create_session
    async with open_unit_of_work(resources, create_session, background_tasks) as uow:
        yield uow


ResourcesDep = Annotated[Resources, Depends(get_resources)]
# Function scope commits before the response is sent; the default scope would commit after it.
UnitOfWorkDep = Annotated[UnitOfWork, Depends(provide_unit_of_work, scope="function")]

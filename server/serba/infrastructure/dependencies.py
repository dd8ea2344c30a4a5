from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import UnitOfWork, open_unit_of_work


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def provide_unit_of_work(connection: HTTPConnection) -> AsyncIterator[UnitOfWork]:
    async with open_unit_of_work(connection.app.state.resources) as uow:
        yield uow


ResourcesDep = Annotated[Resources, Depends(get_resources)]
# Function scope commits before the response is sent; the default scope would commit after it.
UnitOfWorkDep = Annotated[UnitOfWork, Depends(provide_unit_of_work, scope="function")]

from pathlib import Path

import pytest
from sqlalchemy import select

from serba.catalogue_import.errors import ImportRejectedError
from serba.catalogue_import.formats import ImportKind
from serba.catalogue_import.service import import_catalogue


@pytest.fixture
def sample_directory():
    return Path(__file__).parent / "samples"


@pytest.fixture
def import_content(open_uow):
    async def import_content(kind, content, file_name="file.csv"):
        content = content.encode() if isinstance(content, str) else content
        async with open_uow() as uow:
            return await import_catalogue(
                uow.session, ImportKind(kind), file_name=file_name, content=content, now=uow.now
            )

    return import_content


@pytest.fixture
def import_sample(import_content, sample_directory):
    return lambda kind, stem=None: import_content(kind, (sample_directory / f"{stem or kind}.csv").read_bytes())


@pytest.fixture
def list_problems(import_content):
    async def list_problems(*arguments):
        with pytest.raises(ImportRejectedError) as error:
            await import_content(*arguments)
        return error.value.problems

    return list_problems


@pytest.fixture
def select_rows(open_uow):
    async def select_rows(*columns):
        async with open_uow() as uow:
            return [tuple(row) for row in await uow.session.execute(select(*columns).order_by(*columns))]

    return select_rows

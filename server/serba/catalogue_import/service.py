"""Applies a file to the catalogue in the caller's transaction."""

import asyncio
from datetime import datetime
from itertools import batched

from sqlalchemy.ext.asyncio import AsyncSession

from serba.catalogue_import.drafts import parse_drafts
from serba.catalogue_import.errors import ImportRejectedError
from serba.catalogue_import.formats import FORMATS, ImportKind
from serba.catalogue_import.tables import read_table
from serba.catalogue_import.writer import BATCH_SIZE, CatalogueWriter
from serba.infrastructure.database import acquire_advisory_lock


async def import_catalogue(
    session: AsyncSession, kind: ImportKind, *, file_name: str, content: bytes, now: datetime
) -> str:
    """Return a summary for the operator, or raise ImportRejectedError."""
    writer = CatalogueWriter(session, now, FORMATS[kind])
    table = await asyncio.to_thread(read_table, file_name, content, writer.format)
    drafts = await asyncio.to_thread(parse_drafts, table, writer.format, writer.problems)
    # Simultaneous imports of one kind would both create the same records.
    await acquire_advisory_lock(session, f"catalogue_import:{kind}")
    for batch in batched(drafts.items(), BATCH_SIZE):
        await writer.stage_batch(batch)
    if writer.problems:
        raise ImportRejectedError(*writer.problems)
    await writer.write_changes()
    ignored = [f"Ignored columns: {', '.join(table.ignored_headers):.300}."] if table.ignored_headers else []
    return " ".join(writer.describe_counts() + ignored)

"""A new table that refers to a user fails these tests until erasure and the export account for it."""

import re

from serba.data_export.sections import LIST_SECTIONS, OMITTED_TABLES, RECORD_SECTIONS
from serba.deletion.erasure import ERASURE_STEPS, RETAINED_TABLES
from serba.infrastructure.database import Base
from serba.infrastructure.discovery import import_modules

# Columns that refer to a user without a foreign key.
USER_COLUMN_PATTERN = re.compile(r"(user|driver|customer|owner|sender|recipient|target)_id|.*phone.*")


def list_user_tables():
    """Return the tables that reach `users` through foreign keys or have a column that names a user."""
    import_modules("serba", "*models.py")
    names = {"users"}
    for table in Base.metadata.sorted_tables:
        has_user_column = any(USER_COLUMN_PATTERN.fullmatch(column.name) for column in table.columns)
        if has_user_column or any(key.column.table.name in names for key in table.foreign_keys):
            names.add(table.name)
    return names


def test_each_user_table_is_erased_or_retained_with_a_reason():
    erased_tables = {name for step in ERASURE_STEPS for name in step.table_names}

    assert erased_tables | RETAINED_TABLES.keys() == list_user_tables()


def test_each_user_table_is_exported_or_omitted_with_a_reason():
    queries = (RECORD_SECTIONS | LIST_SECTIONS).values()
    exported_tables = {query.selected_columns[0].table.name for query in queries}

    assert exported_tables | OMITTED_TABLES.keys() == list_user_tables()

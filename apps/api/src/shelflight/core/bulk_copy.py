from collections.abc import Iterable, Sequence
from typing import Any, cast

from psycopg import Connection, sql
from sqlalchemy import Dialect, String, Table
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Session
from sqlalchemy.types import TypeEngine


def copy_rows(session: Session, table: Table, rows: Iterable[Sequence[object]]) -> None:
    """Append `rows`, in column order, with COPY. `rows` must not query `session` meanwhile."""
    connection = session.connection()
    driver_connection = cast(Connection[Any], connection.connection.driver_connection)
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table.name), sql.SQL(", ").join(map(sql.Identifier, table.c.keys()))
    )
    with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        # Without declared types, psycopg looks up an adapter for every value.
        copy.set_types([_get_type_name(column.type, connection.dialect) for column in table.c])
        for row in rows:
            copy.write_row(row)


def _get_type_name(column_type: TypeEngine[Any], dialect: Dialect) -> str:
    is_text = isinstance(column_type, String | TSVECTOR)
    return "text" if is_text else column_type.compile(dialect).lower()

"""Makes a table equal to a set of rows by writing only the differences.

Unlike TRUNCATE, this takes no lock that blocks readers.
"""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Column, MetaData, Select, Table, and_, exists, func, select, text, tuple_
from sqlmodel import Session, SQLModel

from portico.core.bulk import copy_rows

RowSource = Select[*tuple[Any, ...]] | Iterable[Sequence[object]]


@dataclass
class RowCounts:
    added: int = 0
    updated: int = 0
    unchanged: int = 0
    removed: int = 0


@contextmanager
def create_temporary_table(session: Session, name: str, *columns: Column[Any]) -> Iterator[Table]:
    table = Table(name, MetaData(), *columns, prefixes=["TEMPORARY"])
    table.create(session.connection())
    yield table
    # After an exception, the transaction's rollback drops the table.
    table.drop(session.connection())


def analyze_table(session: Session, table: Table) -> None:
    session.connection().execute(text(f"ANALYZE {table.name}"))


def apply_differences(session: Session, *, source: Table, target: Table) -> RowCounts:
    connection = session.connection()
    has_same_key = and_(*(column == source.c[column.name] for column in target.primary_key))
    values = {column.name: column for column in source.c if column.name not in target.primary_key}
    has_changed = tuple_(*(target.c[name] for name in values)).is_distinct_from(
        tuple_(*values.values())
    )
    new_rows = select(source).where(~exists().where(has_same_key))
    removed, updated, added = (
        connection.execute(statement, execution_options={"preserve_rowcount": True}).rowcount
        for statement in (
            target.delete().where(~exists().where(has_same_key)),
            target.update().where(has_same_key, has_changed).values(values),
            target.insert().from_select(source.c.keys(), new_rows),
        )
    )
    row_count = connection.execute(select(func.count()).select_from(source)).scalar_one()
    return RowCounts(added, updated, row_count - added - updated, removed)


def synchronize_table(session: Session, model: type[SQLModel], rows: RowSource) -> RowCounts:
    """Make the table of `model` hold exactly `rows`, in the caller's transaction.

    Each row has the model's columns in their declared order, without the computed ones.
    """
    target = model.metadata.tables[str(model.__tablename__)]
    columns = [Column(column.name, column.type) for column in target.c if column.computed is None]
    with create_temporary_table(session, f"staged_{target.name}", *columns) as staged:
        if isinstance(rows, Select):
            session.connection().execute(staged.insert().from_select(staged.c.keys(), rows))
        else:
            copy_rows(session, staged.name, staged.c.keys(), rows)
        analyze_table(session, staged)
        row_counts = apply_differences(session, source=staged, target=target)
    analyze_table(session, target)
    return row_counts

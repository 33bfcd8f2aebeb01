"""Keeps the latest record of each source and barcode in `source_records`."""

from collections.abc import Iterable, Iterator, Sequence

from sqlalchemy import BigInteger, Column, Date, Text, func, literal, select
from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlalchemy.orm import Session

from shelflight.catalog_import.records import ProductRecord, serialize_record
from shelflight.catalog_import.staging import analyze_table, define_staging_table, stage_rows
from shelflight.models.source_record import SourceRecord
from shelflight.nutrition.enums import DataSource

_STAGED = define_staging_table(
    "staged_records",
    Column("barcode", Text),
    Column("label_date", Date),
    Column("revision", BigInteger),
    Column("record", Text),
)


def stage_records(session: Session, records: Iterable[ProductRecord]) -> int:
    rows = (
        (record.barcode, record.label_date, record.revision, serialize_record(record))
        for record in records
    )
    return stage_rows(session, _STAGED, rows)


def count_staged_barcodes(session: Session) -> int:
    return session.execute(select(func.count(_STAGED.c.barcode.distinct()))).scalar_one()


def store_latest_records(session: Session, source: DataSource) -> None:
    """Store the latest staged record of each barcode, unless the stored record is newer."""
    staged = _STAGED.c
    latest_records = (
        select(staged.barcode, literal(source.value), staged.label_date, staged.record)
        .ext(distinct_on(staged.barcode))
        .order_by(staged.barcode, staged.label_date.desc().nulls_last(), staged.revision.desc())
    )
    statement = insert(SourceRecord).from_select(
        ["barcode", "source", "label_date", "record"], latest_records
    )
    incoming = statement.excluded
    is_older = incoming.label_date < SourceRecord.label_date
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[SourceRecord.barcode, SourceRecord.source],
            set_={"label_date": incoming.label_date, "record": incoming.record},
            where=is_older.is_not(True) & (incoming.record != SourceRecord.record),
        )
    )
    analyze_table(session, SourceRecord.__tablename__)


def iterate_record_groups(session: Session, batch_size: int) -> Iterator[Sequence[Sequence[str]]]:
    """Yield batches of groups. A group is every source's serialized record of a staged barcode."""
    statement = (
        select(func.array_agg(SourceRecord.record))
        .where(SourceRecord.barcode.in_(select(_STAGED.c.barcode)))
        .group_by(SourceRecord.barcode)
        .order_by(SourceRecord.barcode)
        .execution_options(yield_per=batch_size)
    )
    with session.execute(statement) as result:
        yield from result.scalars().partitions()

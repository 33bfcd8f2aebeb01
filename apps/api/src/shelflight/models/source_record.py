from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from shelflight.models.base import Base
from shelflight.nutrition.enums import DataSource


class SourceRecord(Base):
    """What one source last said about one barcode. A product is derived from all its records."""

    __tablename__ = "source_records"

    barcode: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[DataSource] = mapped_column(primary_key=True)
    label_date: Mapped[date | None]
    # The JSON of a catalog_import.records.ProductRecord. No query reads inside it.
    record: Mapped[str]

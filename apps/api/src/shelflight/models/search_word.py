from sqlalchemy import Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from shelflight.models.base import Base


class SearchWord(Base):
    """A word of the catalog, for spelling correction.

    Rows are only inserted and `word` is not unique, so a curator's save never waits for a row
    that a running import has locked. A word's frequency is the highest of its rows.
    """

    __tablename__ = "search_words"
    __table_args__ = (
        Index(
            "ix_search_words_trigrams",
            "word",
            postgresql_using="gin",
            postgresql_ops={"word": "gin_trgm_ops"},
        ),
    )

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    word: Mapped[str] = mapped_column(index=True)
    frequency: Mapped[int]

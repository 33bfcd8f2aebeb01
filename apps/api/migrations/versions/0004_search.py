"""Create the search index and its spelling vocabulary."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "search_entries",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("protein_g", sa.Double(), nullable=True),
        sa.Column("sugar_g", sa.Double(), nullable=True),
        sa.Column("sodium_mg", sa.Double(), nullable=True),
        sa.Column("quality_rank", sa.SmallInteger(), nullable=False),
        sa.Column("conflict_mask", sa.SmallInteger(), nullable=False),
        sa.Column("has_allergen_data", sa.Boolean(), nullable=False),
        sa.Column("benefit_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("head_noun", sa.Text(), nullable=False),
        sa.Column("title", postgresql.TSVECTOR(), nullable=False),
        sa.Column("document", postgresql.TSVECTOR(), nullable=False),
        sa.PrimaryKeyConstraint("product_id", name=op.f("pk_search_entries")),
    )
    op.create_index(op.f("ix_search_entries_category"), "search_entries", ["category"])
    op.create_index(op.f("ix_search_entries_protein_g"), "search_entries", ["protein_g"])
    op.create_index(
        "ix_search_entries_benefit_tags", "search_entries", ["benefit_tags"], postgresql_using="gin"
    )
    op.create_index("ix_search_entries_title", "search_entries", ["title"], postgresql_using="gin")
    op.create_index(
        "ix_search_entries_document", "search_entries", ["document"], postgresql_using="gin"
    )
    op.create_index(
        "ix_search_entries_filters",
        "search_entries",
        ["quality_rank", "product_id", "protein_g", "sugar_g", "sodium_mg"],
        postgresql_include=["conflict_mask", "benefit_tags"],
    )
    op.create_table(
        "search_words",
        sa.Column("id", sa.Integer(), sa.Identity(), nullable=False),
        sa.Column("word", sa.Text(), nullable=False),
        sa.Column("frequency", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_search_words")),
    )
    op.create_index(op.f("ix_search_words_word"), "search_words", ["word"])
    op.create_index(
        "ix_search_words_trigrams",
        "search_words",
        ["word"],
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_table("search_words")
    op.drop_table("search_entries")

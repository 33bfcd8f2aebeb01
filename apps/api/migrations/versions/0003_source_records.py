"""Create the per-source records that imports merge."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "source_records",
        sa.Column("barcode", sa.Text(), nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("label_date", sa.Date(), nullable=True),
        sa.Column("record", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("barcode", "source", name=op.f("pk_source_records")),
    )


def downgrade() -> None:
    op.drop_table("source_records")

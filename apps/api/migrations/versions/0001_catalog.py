"""Create the product catalog."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("source_id", sa.Text(), nullable=True),
        sa.Column("data_sources", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("label_date", sa.Date(), nullable=True),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("image_photo_key", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("is_curated", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_discontinued", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("ingredients", sa.Text(), nullable=False),
        sa.Column("serving_size", sa.Double(), nullable=True),
        sa.Column("serving_unit", sa.String(32), nullable=False),
        sa.Column("declared_allergens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("declared_trace_allergens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("diet_claims", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("energy_kcal", sa.Double(), nullable=True),
        sa.Column("fat_g", sa.Double(), nullable=True),
        sa.Column("sat_fat_g", sa.Double(), nullable=True),
        sa.Column("carbohydrate_g", sa.Double(), nullable=True),
        sa.Column("sugar_g", sa.Double(), nullable=True),
        sa.Column("sodium_mg", sa.Double(), nullable=True),
        sa.Column("cholesterol_mg", sa.Double(), nullable=True),
        sa.Column("protein_g", sa.Double(), nullable=True),
        sa.Column("fiber_g", sa.Double(), nullable=True),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("category_group", sa.Text(), nullable=False),
        sa.Column("health_score", sa.SmallInteger(), nullable=False),
        sa.Column("benefit_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("allergens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("trace_allergens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("has_allergen_data", sa.Boolean(), nullable=False),
        sa.Column("additive_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("diet_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("conflict_mask", sa.SmallInteger(), nullable=False),
        sa.Column("duplicate_key", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("barcode", name=op.f("uq_products_barcode")),
    )
    op.create_index(
        "ix_products_alternatives",
        "products",
        ["category", "health_score", "sugar_g", "sodium_mg", "id"],
        unique=False,
        postgresql_include=["conflict_mask", "duplicate_key", "cholesterol_mg"],
        postgresql_where=sa.text(
            "status = 'published' AND NOT is_discontinued"
            " AND fat_g IS NOT NULL AND sugar_g IS NOT NULL AND sodium_mg IS NOT NULL"
        ),
    )
    op.create_index(
        "ix_products_drafts",
        "products",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("status = 'draft'"),
    )
    op.create_index(op.f("ix_products_duplicate_key"), "products", ["duplicate_key"], unique=False)
    op.create_index(
        "ix_products_image_photo_key",
        "products",
        ["image_photo_key"],
        unique=False,
        postgresql_where=sa.text("image_photo_key IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("products")

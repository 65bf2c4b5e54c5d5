"""Create the gazetteer."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "gazetteer_places",
        sa.Column("id", sa.Integer(), autoincrement=False, primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
    )
    op.create_index(
        "ix_gazetteer_places_point",
        "gazetteer_places",
        [sa.text("point(lng, lat)")],
        postgresql_using="spgist",
    )
    op.create_table(
        "gazetteer_names",
        sa.Column("name", sa.Text(collation="C"), primary_key=True),
        sa.Column("place_id", sa.Integer(), primary_key=True),
        sa.Column("area_code", sa.Text(), nullable=False),
        sa.Column("weight", sa.Integer(), nullable=False),
    )
    op.create_index(
        "ix_gazetteer_names_prominent",
        "gazetteer_names",
        ["name"],
        postgresql_include=["place_id", "weight", "area_code"],
        postgresql_where=sa.text("weight >= 50000"),
    )

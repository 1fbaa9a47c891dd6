"""Include the columns of offer matching in the index of band locations"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.drop_index("ix_bands_home_lat_home_lng")
    op.create_index(
        "ix_bands_matching",
        "bands",
        ["home_lat", "home_lng"],
        postgresql_include=["owner_id", "radius_km", "styles", "min_fee", "currency"],
        postgresql_where=sa.text("removed_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_bands_matching")
    op.create_index("ix_bands_home_lat_home_lng", "bands", ["home_lat", "home_lng"])

"""Order the gig search index by start within each degree of latitude"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    _replace_search_index("(floor(lat), starts_at, id, lng, lat) INCLUDE (style)")
    # The planner has no statistics on an indexed expression until the next ANALYZE.
    op.execute("ANALYZE gigs")


def downgrade() -> None:
    _replace_search_index("(lat, lng, starts_at) INCLUDE (style, id)")


def _replace_search_index(columns: str) -> None:
    op.drop_index("ix_gigs_search")
    op.execute(f"CREATE INDEX ix_gigs_search ON gigs {columns} WHERE state = 'scheduled'")

"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "badges",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("rule", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_badges")),
    )
    op.create_table(
        "place_names",
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("place_id", sa.Integer(), nullable=False),
        sa.Column("is_alternate", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("search_key", "place_id", name=op.f("pk_place_names")),
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(op.f("ix_places_lat_lng"), "places", ["lat", "lng"], unique=False)
    op.create_table(
        "postcodes",
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("place_name", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("search_key", "country_code", name=op.f("pk_postcodes")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("limit_name", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.Column("window_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("limit_name", "subject", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "styles",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("color_hex", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_styles")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "active", "suspended", "deleted", name="userstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("preferred_styles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("email_notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("rank_points", sa.Integer(), nullable=False),
        sa.Column("check_in_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_roles"), "users", ["roles"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "bands",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("styles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("biography", sa.Text(), nullable=False),
        sa.Column("home_lat", sa.Double(), nullable=False),
        sa.Column("home_lng", sa.Double(), nullable=False),
        sa.Column("radius_km", sa.Integer(), nullable=False),
        sa.Column("min_fee", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("follower_count", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("late_cancel_count", sa.Integer(), nullable=False),
        sa.Column("agreement_count", sa.Integer(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_bands_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bands")),
    )
    op.create_index(
        op.f("ix_bands_home_lat_home_lng"), "bands", ["home_lat", "home_lng"], unique=False
    )
    op.create_index(op.f("ix_bands_owner_id"), "bands", ["owner_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column(
            "profile_type",
            sa.Enum("band", "venue", name="profiletype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "blocker_id",
            "blocked_id",
            "profile_id",
            name=op.f("uq_blocks_blocker_id_blocked_id_profile_id"),
        ),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "matching_offer",
                "new_application",
                "application_decision",
                "message",
                "proposal",
                "signature",
                "agreement_active",
                "agreement_cancelled",
                "slot_changed",
                "slot_reopened",
                "claim_submitted",
                "claim_decision",
                "gig_listed_at_venue",
                "gig_changed",
                "gig_cancelled",
                "followed_band_gig",
                "report_submitted",
                "content_removed",
                name="notificationtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("gig_id", sa.Uuid(), nullable=True),
        sa.Column("band_id", sa.Uuid(), nullable=True),
        sa.Column("venue_id", sa.Uuid(), nullable=True),
        sa.Column("slot_id", sa.Uuid(), nullable=True),
        sa.Column("application_id", sa.Uuid(), nullable=True),
        sa.Column("agreement_id", sa.Uuid(), nullable=True),
        sa.Column("claim_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_application_id"),
        "notifications",
        ["application_id"],
        unique=False,
        postgresql_where=sa.text("application_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_notifications_batch_id"), "notifications", ["batch_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_gig_id"),
        "notifications",
        ["gig_id"],
        unique=False,
        postgresql_where=sa.text("gig_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id"),
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "suspensions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "misleading",
                "harassment",
                "explicit",
                "copyright",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_suspensions_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_suspensions")),
    )
    op.create_index(
        op.f("ix_suspensions_created_at_user_id"),
        "suspensions",
        ["created_at", "user_id"],
        unique=False,
    )
    op.create_table(
        "user_badges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("badge_id", sa.Text(), nullable=False),
        sa.Column("awarded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["badge_id"], ["badges.id"], name=op.f("fk_user_badges_badge_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_badges_user_id")),
        sa.PrimaryKeyConstraint("user_id", "badge_id", name=op.f("pk_user_badges")),
    )
    op.create_table(
        "venues",
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("gear", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("claimed_by", sa.Uuid(), nullable=True),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("late_cancel_count", sa.Integer(), nullable=False),
        sa.Column("agreement_count", sa.Integer(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "NOT verified OR claimed_by IS NOT NULL", name=op.f("ck_venues_verified_has_owner")
        ),
        sa.ForeignKeyConstraint(["claimed_by"], ["users.id"], name=op.f("fk_venues_claimed_by")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_venues_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venues")),
    )
    op.create_index(op.f("ix_venues_claimed_by"), "venues", ["claimed_by"], unique=False)
    op.create_index(op.f("ix_venues_created_by"), "venues", ["created_by"], unique=False)
    op.create_index(op.f("ix_venues_lat_lng"), "venues", ["lat", "lng"], unique=False)
    op.create_index(
        op.f("ix_venues_search_name"),
        "venues",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_table(
        "email_deliveries",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_email_deliveries_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notification_id", name=op.f("pk_email_deliveries")),
    )
    op.create_index(
        op.f("ix_email_deliveries_next_attempt_at"),
        "email_deliveries",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "follows",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("band_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["band_id"], ["bands.id"], name=op.f("fk_follows_band_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_follows_user_id")),
        sa.PrimaryKeyConstraint("user_id", "band_id", name=op.f("pk_follows")),
    )
    op.create_index(op.f("ix_follows_band_id"), "follows", ["band_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "gig",
                "band",
                "track",
                "venue",
                "message",
                name="reporttargettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "misleading",
                "harassment",
                "explicit",
                "copyright",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("band_id", sa.Uuid(), nullable=True),
        sa.Column("venue_id", sa.Uuid(), nullable=True),
        sa.Column("content_title", sa.Text(), nullable=False),
        sa.Column("content_text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open", "upheld", "dismissed", name="reportstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("applied_actions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reports_author_id")),
        sa.ForeignKeyConstraint(["band_id"], ["bands.id"], name=op.f("fk_reports_band_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_reports_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_author_id"), "reports", ["author_id"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_reports_state_created_at_id"),
        "reports",
        ["state", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_reports_target_id"), "reports", ["target_id"], unique=False)
    op.create_index(
        op.f("ix_reports_target_id_reporter_id"),
        "reports",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "rider_items",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("band_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "PA",
                "backline",
                "lights",
                "stage",
                name="gearcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("required", sa.Boolean(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["band_id"], ["bands.id"], name=op.f("fk_rider_items_band_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rider_items")),
    )
    op.create_index(op.f("ix_rider_items_band_id"), "rider_items", ["band_id"], unique=False)
    op.create_table(
        "slots",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("publisher_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("styles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("fee_offered", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("cancel_notice_days", sa.Integer(), nullable=False),
        sa.Column("apply_by", sa.DateTime(timezone=True), nullable=False),
        sa.Column("price_note", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "negotiating",
                "filled",
                "withdrawn",
                "expired",
                name="slotstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reopened_slot_id", sa.Uuid(), nullable=True),
        sa.Column("client_request_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["publisher_id"], ["users.id"], name=op.f("fk_slots_publisher_id")),
        sa.ForeignKeyConstraint(
            ["reopened_slot_id"], ["slots.id"], name=op.f("fk_slots_reopened_slot_id")
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_slots_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slots")),
        sa.UniqueConstraint("reopened_slot_id", name=op.f("uq_slots_reopened_slot_id")),
    )
    op.create_index(op.f("ix_slots_publisher_id"), "slots", ["publisher_id"], unique=False)
    op.create_index(
        op.f("ix_slots_starts_at"),
        "slots",
        ["starts_at"],
        unique=False,
        postgresql_where=sa.text("state IN ('open', 'negotiating')"),
    )
    op.create_index(
        "ix_slots_unfilled",
        "slots",
        ["venue_id", "apply_by"],
        unique=False,
        postgresql_include=["id", "publisher_id", "starts_at", "styles", "fee_offered", "currency"],
        postgresql_where=sa.text("state IN ('open', 'negotiating')"),
    )
    op.create_index(
        op.f("ix_slots_venue_id_starts_at"), "slots", ["venue_id", "starts_at"], unique=False
    )
    op.create_table(
        "tracks",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("band_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("style", sa.Text(), nullable=False),
        sa.Column("audio_key", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["band_id"], ["bands.id"], name=op.f("fk_tracks_band_id")),
        sa.ForeignKeyConstraint(["style"], ["styles.id"], name=op.f("fk_tracks_style")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracks")),
    )
    op.create_index(op.f("ix_tracks_band_id"), "tracks", ["band_id"], unique=False)
    op.create_index(op.f("ix_tracks_style_id"), "tracks", ["style", "id"], unique=False)
    op.create_table(
        "venue_claims",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("proof_key", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "approved", "rejected", name="claimstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_venue_claims_user_id")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_venue_claims_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue_claims")),
    )
    op.create_index(
        op.f("ix_venue_claims_decided_at"),
        "venue_claims",
        ["decided_at"],
        unique=False,
        postgresql_where=sa.text("proof_key IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_venue_claims_state_created_at_id"),
        "venue_claims",
        ["state", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_venue_claims_user_id"), "venue_claims", ["user_id"], unique=False)
    op.create_index(op.f("ix_venue_claims_venue_id"), "venue_claims", ["venue_id"], unique=False)
    op.create_index(
        op.f("ix_venue_claims_venue_id_user_id"),
        "venue_claims",
        ["venue_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "applications",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("band_id", sa.Uuid(), nullable=False),
        sa.Column("band_user_id", sa.Uuid(), nullable=False),
        sa.Column("venue_user_id", sa.Uuid(), nullable=False),
        sa.Column("asking_fee", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("rider_match_pct", sa.Integer(), nullable=False),
        sa.Column("missing_items", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "sent",
                "shortlisted",
                "negotiating",
                "rejected",
                "accepted",
                "withdrawn",
                name="applicationstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "closure_reason",
            sa.Enum(
                "rejected_by_venue",
                "withdrawn_by_band",
                "slot_filled",
                "slot_withdrawn",
                "slot_expired",
                name="closurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["band_id"], ["bands.id"], name=op.f("fk_applications_band_id")),
        sa.ForeignKeyConstraint(
            ["band_user_id"], ["users.id"], name=op.f("fk_applications_band_user_id")
        ),
        sa.ForeignKeyConstraint(["slot_id"], ["slots.id"], name=op.f("fk_applications_slot_id")),
        sa.ForeignKeyConstraint(
            ["venue_user_id"], ["users.id"], name=op.f("fk_applications_venue_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applications")),
        sa.UniqueConstraint("slot_id", "band_id", name=op.f("uq_applications_slot_id_band_id")),
    )
    op.create_index(
        op.f("ix_applications_band_id_created_at"),
        "applications",
        ["band_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_applications_band_user_id"), "applications", ["band_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_applications_venue_user_id"), "applications", ["venue_user_id"], unique=False
    )
    op.create_table(
        "declined_offers",
        sa.Column("band_id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["band_id"], ["bands.id"], name=op.f("fk_declined_offers_band_id")),
        sa.ForeignKeyConstraint(["slot_id"], ["slots.id"], name=op.f("fk_declined_offers_slot_id")),
        sa.PrimaryKeyConstraint("band_id", "slot_id", name=op.f("pk_declined_offers")),
    )
    op.create_table(
        "agreements",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("band_id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fee", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("cancel_notice_days", sa.Integer(), nullable=False),
        sa.Column("band_signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("venue_signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending_signatures",
                "active",
                "cancelled",
                "completed",
                name="agreementstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("cancelled_by", sa.Uuid(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=False),
        sa.Column("late_cancel", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"], ["applications.id"], name=op.f("fk_agreements_application_id")
        ),
        sa.ForeignKeyConstraint(["band_id"], ["bands.id"], name=op.f("fk_agreements_band_id")),
        sa.ForeignKeyConstraint(
            ["cancelled_by"], ["users.id"], name=op.f("fk_agreements_cancelled_by")
        ),
        sa.ForeignKeyConstraint(["slot_id"], ["slots.id"], name=op.f("fk_agreements_slot_id")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_agreements_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agreements")),
        sa.UniqueConstraint("application_id", name=op.f("uq_agreements_application_id")),
    )
    op.create_index(
        op.f("ix_agreements_band_id_starts_at"),
        "agreements",
        ["band_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_agreements_slot_id"),
        "agreements",
        ["slot_id"],
        unique=True,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        op.f("ix_agreements_starts_at"),
        "agreements",
        ["starts_at"],
        unique=False,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        op.f("ix_agreements_venue_id_starts_at"),
        "agreements",
        ["venue_id", "starts_at"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_message_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"], ["applications.id"], name=op.f("fk_messages_application_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "application_id",
            "sequence_number",
            name=op.f("uq_messages_application_id_sequence_number"),
        ),
        sa.UniqueConstraint(
            "sender_id", "client_message_id", name=op.f("uq_messages_sender_id_client_message_id")
        ),
    )
    op.create_table(
        "proposals",
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("previous_proposal_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fee", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("cancel_notice_days", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"], ["applications.id"], name=op.f("fk_proposals_application_id")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_proposals_author_id")),
        sa.ForeignKeyConstraint(
            ["previous_proposal_id"],
            ["proposals.id"],
            name=op.f("fk_proposals_previous_proposal_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_proposals")),
        sa.UniqueConstraint(
            "application_id",
            "sequence_number",
            name=op.f("uq_proposals_application_id_sequence_number"),
        ),
        sa.UniqueConstraint(
            "application_id", "version", name=op.f("uq_proposals_application_id_version")
        ),
    )
    op.create_table(
        "read_positions",
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"], ["applications.id"], name=op.f("fk_read_positions_application_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_read_positions_user_id")),
        sa.PrimaryKeyConstraint("application_id", "user_id", name=op.f("pk_read_positions")),
    )
    op.create_table(
        "gigs",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("band_id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=True),
        sa.Column("place_name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("style", sa.Text(), nullable=False),
        sa.Column("price_note", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("agreement", "band", name="gigsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("agreement_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "scheduled", "cancelled", "done", name="gigstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["agreement_id"], ["agreements.id"], name=op.f("fk_gigs_agreement_id")
        ),
        sa.ForeignKeyConstraint(["band_id"], ["bands.id"], name=op.f("fk_gigs_band_id")),
        sa.ForeignKeyConstraint(["style"], ["styles.id"], name=op.f("fk_gigs_style")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_gigs_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gigs")),
        sa.UniqueConstraint("agreement_id", name=op.f("uq_gigs_agreement_id")),
    )
    op.create_index(
        op.f("ix_gigs_band_id_starts_at"), "gigs", ["band_id", "starts_at"], unique=False
    )
    op.create_index(
        "ix_gigs_search",
        "gigs",
        ["lat", "lng", "starts_at"],
        unique=False,
        postgresql_include=["style", "id"],
        postgresql_where=sa.text("state = 'scheduled'"),
    )
    op.create_index(
        op.f("ix_gigs_starts_at"),
        "gigs",
        ["starts_at"],
        unique=False,
        postgresql_where=sa.text("state = 'scheduled'"),
    )
    op.create_index(
        op.f("ix_gigs_venue_id_starts_at"), "gigs", ["venue_id", "starts_at"], unique=False
    )
    op.create_table(
        "signatures",
        sa.Column("proposal_id", sa.Uuid(), nullable=False),
        sa.Column(
            "party",
            sa.Enum("band", "venue", name="party", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"], ["applications.id"], name=op.f("fk_signatures_application_id")
        ),
        sa.ForeignKeyConstraint(
            ["proposal_id"], ["proposals.id"], name=op.f("fk_signatures_proposal_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signatures")),
        sa.UniqueConstraint(
            "application_id",
            "sequence_number",
            name=op.f("uq_signatures_application_id_sequence_number"),
        ),
        sa.UniqueConstraint("proposal_id", "party", name=op.f("uq_signatures_proposal_id_party")),
    )
    op.create_table(
        "check_ins",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("gig_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["gig_id"], ["gigs.id"], name=op.f("fk_check_ins_gig_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_check_ins_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_ins")),
        sa.UniqueConstraint("user_id", "gig_id", name=op.f("uq_check_ins_user_id_gig_id")),
    )
    op.create_index(op.f("ix_check_ins_gig_id"), "check_ins", ["gig_id"], unique=False)
    op.create_index(
        op.f("ix_check_ins_user_id_at_id"), "check_ins", ["user_id", "at", "id"], unique=False
    )
    op.create_table(
        "plans",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("gig_id", sa.Uuid(), nullable=False),
        sa.Column("calendar_event_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["gig_id"], ["gigs.id"], name=op.f("fk_plans_gig_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_plans_user_id")),
        sa.PrimaryKeyConstraint("user_id", "gig_id", name=op.f("pk_plans")),
    )
    op.create_index(op.f("ix_plans_gig_id"), "plans", ["gig_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_plans_gig_id"), table_name="plans")
    op.drop_table("plans")
    op.drop_index(op.f("ix_check_ins_user_id_at_id"), table_name="check_ins")
    op.drop_index(op.f("ix_check_ins_gig_id"), table_name="check_ins")
    op.drop_table("check_ins")
    op.drop_table("signatures")
    op.drop_index(op.f("ix_gigs_venue_id_starts_at"), table_name="gigs")
    op.drop_index(
        op.f("ix_gigs_starts_at"),
        table_name="gigs",
        postgresql_where=sa.text("state = 'scheduled'"),
    )
    op.drop_index(
        "ix_gigs_search",
        table_name="gigs",
        postgresql_include=["style", "id"],
        postgresql_where=sa.text("state = 'scheduled'"),
    )
    op.drop_index(op.f("ix_gigs_band_id_starts_at"), table_name="gigs")
    op.drop_table("gigs")
    op.drop_table("read_positions")
    op.drop_table("proposals")
    op.drop_table("messages")
    op.drop_index(op.f("ix_agreements_venue_id_starts_at"), table_name="agreements")
    op.drop_index(
        op.f("ix_agreements_starts_at"),
        table_name="agreements",
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(
        op.f("ix_agreements_slot_id"),
        table_name="agreements",
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(op.f("ix_agreements_band_id_starts_at"), table_name="agreements")
    op.drop_table("agreements")
    op.drop_table("declined_offers")
    op.drop_index(op.f("ix_applications_venue_user_id"), table_name="applications")
    op.drop_index(op.f("ix_applications_band_user_id"), table_name="applications")
    op.drop_index(op.f("ix_applications_band_id_created_at"), table_name="applications")
    op.drop_table("applications")
    op.drop_index(
        op.f("ix_venue_claims_venue_id_user_id"),
        table_name="venue_claims",
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.drop_index(op.f("ix_venue_claims_venue_id"), table_name="venue_claims")
    op.drop_index(op.f("ix_venue_claims_user_id"), table_name="venue_claims")
    op.drop_index(op.f("ix_venue_claims_state_created_at_id"), table_name="venue_claims")
    op.drop_index(
        op.f("ix_venue_claims_decided_at"),
        table_name="venue_claims",
        postgresql_where=sa.text("proof_key IS NOT NULL"),
    )
    op.drop_table("venue_claims")
    op.drop_index(op.f("ix_tracks_style_id"), table_name="tracks")
    op.drop_index(op.f("ix_tracks_band_id"), table_name="tracks")
    op.drop_table("tracks")
    op.drop_index(op.f("ix_slots_venue_id_starts_at"), table_name="slots")
    op.drop_index(
        "ix_slots_unfilled",
        table_name="slots",
        postgresql_include=["id", "publisher_id", "starts_at", "styles", "fee_offered", "currency"],
        postgresql_where=sa.text("state IN ('open', 'negotiating')"),
    )
    op.drop_index(
        op.f("ix_slots_starts_at"),
        table_name="slots",
        postgresql_where=sa.text("state IN ('open', 'negotiating')"),
    )
    op.drop_index(op.f("ix_slots_publisher_id"), table_name="slots")
    op.drop_table("slots")
    op.drop_index(op.f("ix_rider_items_band_id"), table_name="rider_items")
    op.drop_table("rider_items")
    op.drop_index(
        op.f("ix_reports_target_id_reporter_id"),
        table_name="reports",
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_index(op.f("ix_reports_target_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_state_created_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_author_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_follows_band_id"), table_name="follows")
    op.drop_table("follows")
    op.drop_index(op.f("ix_email_deliveries_next_attempt_at"), table_name="email_deliveries")
    op.drop_table("email_deliveries")
    op.drop_index(
        op.f("ix_venues_search_name"),
        table_name="venues",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_venues_lat_lng"), table_name="venues")
    op.drop_index(op.f("ix_venues_created_by"), table_name="venues")
    op.drop_index(op.f("ix_venues_claimed_by"), table_name="venues")
    op.drop_table("venues")
    op.drop_table("user_badges")
    op.drop_index(op.f("ix_suspensions_created_at_user_id"), table_name="suspensions")
    op.drop_table("suspensions")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_user_id"),
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_gig_id"),
        table_name="notifications",
        postgresql_where=sa.text("gig_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notifications_batch_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_application_id"),
        table_name="notifications",
        postgresql_where=sa.text("application_id IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_bands_owner_id"), table_name="bands")
    op.drop_index(op.f("ix_bands_home_lat_home_lng"), table_name="bands")
    op.drop_table("bands")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_users_roles"), table_name="users", postgresql_using="gin")
    op.drop_table("users")
    op.drop_table("styles")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
    op.drop_table("postcodes")
    op.drop_index(op.f("ix_places_lat_lng"), table_name="places")
    op.drop_table("places")
    op.drop_table("place_names")
    op.drop_table("badges")

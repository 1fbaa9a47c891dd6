from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from earshot.core.models import Base, CreationTime, UuidPrimaryKey


class Role(StrEnum):
    AUDIENCE = "audience"
    BAND = "band"
    VENUE = "venue"
    MODERATOR = "moderator"


class UserState(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class User(Base):
    """An account. Deletion keeps the row for agreement records, and erases its personal data."""

    __tablename__ = "users"
    __table_args__ = (Index(None, "roles", postgresql_using="gin"),)

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str]
    birth_date: Mapped[date | None]
    state: Mapped[UserState] = mapped_column(default=UserState.ACTIVE)
    roles: Mapped[list[str]] = mapped_column(default=lambda: [Role.AUDIENCE])
    preferred_styles: Mapped[list[str]] = mapped_column(default=list)
    email_notifications_enabled: Mapped[bool] = mapped_column(default=True)
    rank_points: Mapped[int] = mapped_column(default=0)
    check_in_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]


def build_user_state_property(user_id: Mapped[Any]) -> Mapped[UserState | None]:
    """Map the state of the user that the column `user_id` refers to as a read-only attribute."""
    state = select(User.state).where(User.id == user_id).correlate_except(User).scalar_subquery()
    return column_property(state, expire_on_flush=False)


class SignInCode(Base):
    """The current code for an email. The failure count survives a request for a new code."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class ProfileType(StrEnum):
    BAND = "band"
    VENUE = "venue"


class Block(Base):
    """One row per blocked profile, so that the blocker cannot tell which ones share an owner."""

    __tablename__ = "blocks"
    __table_args__ = (UniqueConstraint("blocker_id", "blocked_id", "profile_id"),)

    id: Mapped[UuidPrimaryKey]
    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The band or venue under which the blocker knows the blocked user, and its name.
    profile_type: Mapped[ProfileType]
    profile_id: Mapped[UUID]
    label: Mapped[str]
    created_at: Mapped[CreationTime]

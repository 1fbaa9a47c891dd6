from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from earshot.core.models import Base, CreationTime, UuidPrimaryKey


class CheckIn(Base):
    __tablename__ = "check_ins"
    __table_args__ = (UniqueConstraint("user_id", "gig_id"), Index(None, "user_id", "at", "id"))

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    gig_id: Mapped[UUID] = mapped_column(ForeignKey("gigs.id"), index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    at: Mapped[CreationTime]

from datetime import datetime

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from liasse.database.base import Base, OwnerId, PrimaryId


class Connection(Base):
    __tablename__ = "connections"

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    org_id: Mapped[str] = mapped_column(String(64))
    created_at: Mapped[datetime]

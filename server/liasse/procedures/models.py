from datetime import datetime

from sqlalchemy.orm import Mapped

from liasse.database.base import Base, OwnerId, PrimaryId


class Procedure(Base):
    __tablename__ = "procedures"

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    created_at: Mapped[datetime]

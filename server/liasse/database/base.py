"""The declarative base and the column types that every model shares."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import uuid4

from sqlalchemy import Dialect, Enum, ForeignKey, LargeBinary, MetaData, String, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, mapped_column

ID_LENGTH = 36


class UtcDateTime(TypeDecorator[datetime]):
    """An aware instant. Microseconds are kept because plain DATETIME rounds up."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


def create_id() -> str:
    return str(uuid4())


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


PrimaryId = Annotated[str, mapped_column(String(ID_LENGTH), primary_key=True, default=create_id)]
OwnerId = Annotated[str, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        bytes: LargeBinary(),
        datetime: UtcDateTime(),
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=_list_enum_values),
    }

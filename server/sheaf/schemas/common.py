import re
import unicodedata
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, LiteralString, TypeVar
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
TIME_ZONE_NAMES = frozenset(available_timezones())

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    """A response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(Schema):
    """A request body, whose text fields hold nothing that PostgreSQL cannot store."""

    @field_validator("*", mode="before")
    @classmethod
    def reject_unstorable_text(cls, value: Any) -> Any:
        for element in value if isinstance(value, list) else [value]:
            if isinstance(element, str) and UNSTORABLE_CHARACTERS.search(element):
                raise PydanticCustomError(
                    "unstorable_text", "must not contain NUL or unpaired surrogate characters"
                )
        return value


def build_user_error(message: LiteralString) -> PydanticCustomError:
    """A validation error whose `message` is shown to the user as it is."""
    return PydanticCustomError("user_message", message)


def normalize_line(text: str) -> str:
    line = " ".join(unicodedata.normalize("NFC", text).split())
    if not line:
        raise PydanticCustomError("blank_text", "must not be blank")
    return line


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name, such as Europe/Berlin")
    return name


def limit_length(max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=1, max_length=max_length)


Name = Annotated[str, limit_length(80), AfterValidator(normalize_line)]
Title = Annotated[str, limit_length(120), AfterValidator(normalize_line)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
PositiveInteger = Annotated[int, Field(ge=1, le=2**31 - 1)]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))
]


class ErrorResponse(Schema):
    code: str
    message: str


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class Person(Schema):
    id: UUID
    display_name: str


class PathSegment(Schema):
    id: UUID
    name: str

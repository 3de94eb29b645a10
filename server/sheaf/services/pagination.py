"""Opaque cursors for keyset pagination."""

import base64
from typing import Any, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import DateTime, Uuid, bindparam, tuple_

from sheaf.errors import InvalidInputError
from sheaf.schemas.common import Timestamp

KeyT = TypeVar("KeyT")

TIME_CURSOR = TypeAdapter(tuple[Timestamp, UUID])
BOUND_TIME_CURSOR = tuple_(
    bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
)


def encode_cursor(*key: Any) -> str:
    return base64.urlsafe_b64encode(to_json(key)).decode()


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    """`key_adapter` validates the tuple that `encode_cursor` was given."""
    error = InvalidInputError("invalid_cursor", "cursor is not a nextCursor value of this list")
    try:
        key_json = base64.urlsafe_b64decode(cursor)
        if b"\\u0000" in key_json.replace(b"\\\\", b""):
            raise error
        return key_adapter.validate_json(key_json)
    except ValueError:
        raise error from None


def get_time_cursor_parameters(cursor: str | None) -> dict[str, Any]:
    """The values of `BOUND_TIME_CURSOR`, for a statement that is built once."""
    if not cursor:
        return {}
    cursor_time, cursor_id = decode_cursor(cursor, TIME_CURSOR)
    return {"cursor_time": cursor_time, "cursor_id": cursor_id}

"""Opaque cursors for keyset pagination."""

import base64
from typing import Any, TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json

from sheaf.errors import InvalidInputError

KeyT = TypeVar("KeyT")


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

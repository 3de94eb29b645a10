"""The signed values of a share: the recipient's device cookie and the sender's preview token."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sheaf.clock import get_current_time
from sheaf.settings import Settings

PREVIEW_LIFETIME = timedelta(minutes=30)


@dataclass(frozen=True)
class PreviewClaims:
    share_id: UUID
    member_id: UUID


def _sign_value(settings: Settings, purpose: str, value: str) -> str:
    key = hmac.digest(settings.jwt_secret.get_secret_value().encode(), purpose.encode(), "sha256")
    return f"{value}.{hmac.digest(key, value.encode(), 'sha256').hex()}"


def _verify_value(settings: Settings, purpose: str, signed_value: str) -> str | None:
    value = signed_value.rpartition(".")[0]
    is_authentic = signed_value.isascii() and hmac.compare_digest(
        signed_value, _sign_value(settings, purpose, value)
    )
    return value if is_authentic else None


def generate_share_token() -> str:
    """Hexadecimal, because chat apps drop a trailing `-` or `_` when they detect a link."""
    return secrets.token_hex(16)


def generate_device_id() -> str:
    return secrets.token_hex(16)


def sign_device_id(settings: Settings, device_id: str) -> str:
    return _sign_value(settings, "share device", device_id)


def verify_device_id(settings: Settings, cookie_value: str) -> str | None:
    return _verify_value(settings, "share device", cookie_value)


def create_preview_token(settings: Settings, claims: PreviewClaims) -> str:
    expiry_seconds = int((get_current_time() + PREVIEW_LIFETIME).timestamp())
    value = f"{claims.share_id.hex}.{claims.member_id.hex}.{expiry_seconds}"
    return _sign_value(settings, "share preview", value)


def verify_preview_token(settings: Settings, token: str) -> PreviewClaims | None:
    value = _verify_value(settings, "share preview", token)
    if value is None:
        return None
    share_id, member_id, expiry_seconds = value.split(".")
    if int(expiry_seconds) <= get_current_time().timestamp():
        return None
    return PreviewClaims(UUID(share_id), UUID(member_id))

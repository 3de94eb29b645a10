import codecs
from pathlib import Path
from typing import TypeVar
from urllib.parse import urlsplit

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


class DatabaseSettings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=20, ge=2)


class Settings(DatabaseSettings):
    smtp_url: str = Field(pattern=r"^(smtp|smtp\+starttls|smtps)://.+")
    mail_from: str = Field(pattern="@")
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: str
    storage_directory: Path
    sign_in_requests_per_ip_per_hour: int = Field(default=300, ge=1)
    ocr_languages: str = Field(default="eng", pattern=r"^\w+(\+\w+)*$")
    text_encodings: str = "cp1252,cp1251,cp1253,cp1255,cp1256,cp932,gb18030,big5,cp949"
    metrics_port: int | None = Field(default=None, ge=1, le=65535)
    metrics_host: str = "127.0.0.1"
    ios_app_id: str | None = None
    android_package_name: str | None = None
    android_certificate_fingerprint: str | None = None

    @field_validator("text_encodings")
    @classmethod
    def validate_text_encodings(cls, text_encodings: str) -> str:
        try:
            return ",".join(codecs.lookup(name).name for name in text_encodings.split(","))
        except LookupError as error:
            raise ValueError(f"must be a comma-separated list of encodings; {error}") from None

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, public_url: str) -> str:
        parts = urlsplit(public_url)
        is_loopback_http = parts.scheme == "http" and parts.hostname in LOOPBACK_HOSTS
        if not (is_loopback_http or (parts.scheme == "https" and parts.hostname)):
            raise ValueError("must be an https URL, or an http URL on loopback")
        return public_url.rstrip("/")


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with a message that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("Invalid configuration:\n" + "\n".join(lines)) from None

"""Keeps the secrets that travel in URL paths out of the logs."""

import logging
import re

# A share's id is a UUID and no secret, but its token stands in the same place before `/events`.
TOKEN_IN_PATH = re.compile(
    r"(?<=/s/)[^/?\s]+|(?<=/shares/)[^/?\s]+(?=/events)|(?<=/unsubscribe/)[^/?\s]+"
)
SERVER_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")


def redact_tokens(text: str) -> str:
    return TOKEN_IN_PATH.sub("[redacted]", text)


def _redact_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            redact_tokens(argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def install_token_redaction() -> None:
    for name in SERVER_LOGGER_NAMES:
        logging.getLogger(name).addFilter(_redact_record)

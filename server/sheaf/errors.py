"""Refusals that reach the client as `{code, message}`. The app shows `message` to the user."""


class ProductError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers: dict[str, str] = {}


class UnauthorizedError(ProductError):
    status_code = 401


class ForbiddenError(ProductError):
    status_code = 403


class NoAccessError(ForbiddenError):
    """The one answer for hidden, trashed and unknown ids, so that they cannot be told apart."""

    def __init__(self) -> None:
        super().__init__("no_access", "This item doesn’t exist, or you don’t have access to it.")


class NotAllowedError(ForbiddenError):
    """The member can open the item, but may not perform the action."""

    def __init__(self, message: str = "Your role doesn’t allow this.") -> None:
        super().__init__("not_allowed", message)


class ConflictError(ProductError):
    status_code = 409


class GoneError(ProductError):
    status_code = 410


class TooLargeError(ProductError):
    status_code = 413


class InvalidInputError(ProductError):
    status_code = 422


class RateLimitedError(ProductError):
    status_code = 429

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class UnavailableError(ProductError):
    status_code = 503

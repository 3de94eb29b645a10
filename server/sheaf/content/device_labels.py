"""Describes a browser by its User-Agent header, using only the fixed names below."""

from collections.abc import Mapping

# Order matters: most browsers also name Chrome and Safari, and Android also names Linux.
BROWSERS = {
    "Edge": ("Edg/", "EdgA/", "EdgiOS/"),
    "Opera": ("OPR/", "OPT/"),
    "Samsung Internet": ("SamsungBrowser/",),
    "Firefox": ("Firefox/", "FxiOS/"),
    "Chrome": ("Chrome/", "CriOS/"),
    "Safari": ("Safari/",),
}
PLATFORMS = {
    "iPhone": ("iPhone",),
    "iPad": ("iPad",),
    "Android": ("Android",),
    "Windows": ("Windows",),
    "Chromebook": ("CrOS",),
    "Mac": ("Macintosh",),
    "Linux": ("Linux",),
}


def _find_name(markers_by_name: Mapping[str, tuple[str, ...]], user_agent: str) -> str | None:
    for name, markers in markers_by_name.items():
        if any(marker in user_agent for marker in markers):
            return name
    return None


def get_device_label(user_agent: str) -> str:
    browser = _find_name(BROWSERS, user_agent)
    platform = _find_name(PLATFORMS, user_agent)
    if platform is None:
        return browser or "Unknown device"
    return f"{browser or 'A browser'} on {platform}"

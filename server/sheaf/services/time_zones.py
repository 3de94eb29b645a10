from functools import cache
from zoneinfo import ZoneInfo

from sheaf.clock import get_current_time
from sheaf.schemas.common import TIME_ZONE_NAMES
from sheaf.schemas.time_zones import TimeZone

# The other names, such as "EST5EDT" and "Etc/GMT+3", are legacy aliases and fixed offsets.
LISTED_PREFIXES = (
    "Africa/",
    "America/",
    "Antarctica/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
    "UTC",
)


@cache
def _load_listed_zones() -> list[ZoneInfo]:
    """`ZoneInfo` itself keeps only eight zones, and reads any other from disk again."""
    names = (name for name in TIME_ZONE_NAMES if name.startswith(LISTED_PREFIXES))
    return [
        ZoneInfo(name) for name in sorted(names, key=lambda name: name.lower().split("/")[::-1])
    ]


def list_time_zones() -> list[TimeZone]:
    """In the order of their city names."""
    now = get_current_time()
    return [
        TimeZone(id=zone.key, utc_offset=now.astimezone(zone).isoformat()[-len("+00:00") :])
        for zone in _load_listed_zones()
    ]

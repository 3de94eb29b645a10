from sheaf.schemas.common import Schema


class TimeZone(Schema):
    # The IANA name.
    id: str
    # The current offset from UTC, such as "+05:30".
    utc_offset: str

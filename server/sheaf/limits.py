from datetime import timedelta

MAX_FILE_BYTES = 50 * 1024 * 1024
FILE_TOO_LARGE_MESSAGE = "File too large (50 MB max)"
MAX_RICH_TEXT_BYTES = 2 * 1024 * 1024
RICH_TEXT_TOO_LARGE_MESSAGE = "Document too large (2 MB max)"
MAX_JSON_BYTES = 256 * 1024
MAX_FOLDER_DEPTH = 32
MAX_PAGE_SIZE = 100
TRASH_RETENTION = timedelta(days=30)

"""The settings and runtime of `npm run dev`."""

import os

from dev.databases import SERVER_DIRECTORY, get_database_url
from dev.mailer import ConsoleMailer
from sheaf.adapters.push import WebSocketPushService
from sheaf.adapters.storage import DiskStorage
from sheaf.runtime import Runtime, create_runtime
from sheaf.settings import Settings


def create_dev_settings() -> Settings:
    settings = Settings(
        database_url=get_database_url(),
        smtp_url="smtp://localhost",
        mail_from="Sheaf <sheaf@example.com>",
        jwt_secret=os.environ["JWT_SECRET"],
        public_url="http://localhost",
        storage_directory=os.environ.get("STORAGE_DIRECTORY", SERVER_DIRECTORY / ".storage"),
    )
    # Production refuses plain http on a network address, which a phone needs to open links.
    return settings.model_copy(update={"public_url": os.environ["DEV_PUBLIC_URL"]})


def create_dev_runtime() -> Runtime:
    settings = create_dev_settings()
    storage = DiskStorage(settings.storage_directory)
    return create_runtime(settings, ConsoleMailer(), storage, WebSocketPushService())

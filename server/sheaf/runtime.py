from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from sheaf.adapters.mailer import Mailer, SmtpMailer
from sheaf.adapters.push import PushService, WebSocketPushService
from sheaf.adapters.storage import DiskStorage, FileStorage
from sheaf.database import create_database_engine
from sheaf.settings import Settings


@dataclass(frozen=True)
class Runtime:
    """The settings, database and adapters of one process."""

    settings: Settings
    engine: AsyncEngine
    sessions: async_sessionmaker[AsyncSession]
    mailer: Mailer
    storage: FileStorage
    push_service: PushService


def create_runtime(
    settings: Settings, mailer: Mailer, storage: FileStorage, push_service: PushService
) -> Runtime:
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    sessions = async_sessionmaker(engine, expire_on_commit=False)
    return Runtime(settings, engine, sessions, mailer, storage, push_service)


def create_production_runtime(settings: Settings) -> Runtime:
    return create_runtime(
        settings,
        mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
        storage=DiskStorage(settings.storage_directory),
        push_service=WebSocketPushService(),
    )

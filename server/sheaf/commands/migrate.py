"""`alembic upgrade head` for an installed wheel: `python -m sheaf.commands.migrate`."""

from alembic import command
from alembic.config import Config

if __name__ == "__main__":
    config = Config()
    config.set_main_option("script_location", "sheaf:migrations")
    command.upgrade(config, "head")

"""The production application, reachable from the browser preview, for the Playwright tests."""

from dev.cors import allow_any_origin
from sheaf.main import app as production_app

app = allow_any_origin(production_app)

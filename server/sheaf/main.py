"""The production API entry point: `uvicorn sheaf.main:app`."""

from sheaf.api.request_log import RequestLogMiddleware
from sheaf.application import create_app
from sheaf.observability import start_observability
from sheaf.runtime import create_production_runtime
from sheaf.settings import Settings, load_settings

settings = load_settings(Settings)
start_observability(settings)
app = create_app(create_production_runtime(settings))
app.add_middleware(RequestLogMiddleware)

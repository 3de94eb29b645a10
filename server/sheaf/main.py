"""The production API entry point: `uvicorn sheaf.main:app`."""

import gc

from sheaf.application import create_app
from sheaf.runtime import create_production_runtime
from sheaf.settings import Settings, load_settings

app = create_app(create_production_runtime(load_settings(Settings)))
# Otherwise each full garbage collection pauses a request to walk the imported modules.
gc.freeze()

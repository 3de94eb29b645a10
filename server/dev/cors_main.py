"""The production application, reachable from the browser preview's origin."""

from starlette.middleware.cors import CORSMiddleware

from sheaf.main import app as production_app

app = CORSMiddleware(production_app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
